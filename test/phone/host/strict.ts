import { reportProblem } from "./problems";

// What promises, React, Metro and JSON ask of any object.
const PROBES = new Set(["then", "$$typeof", "__esModule", "default", "toJSON"]);

/** A prototype that fails the test when the app reaches for a member that a fake lacks. */
export const failOnUnknown = (nameOf: (owner: object) => string): object =>
  new Proxy(
    {},
    {
      get(target, key, owner) {
        if (typeof key === "string" && !(key in target) && !PROBES.has(key))
          reportProblem(
            `${nameOf(owner)}.${key} has no fake in test/phone/native. Add one, or set it to undefined if the phone lacks it too.`,
          );
        return Reflect.get(target, key, owner);
      },
    },
  );

export const strict = <Members extends object>(name: string, members: Members): Members =>
  Object.setPrototypeOf(
    members,
    failOnUnknown(() => name),
  );
