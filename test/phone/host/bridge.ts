import type { EventLoop } from "./eventLoop";
import { SharedObject, releasedObjects } from "./expoClasses";
import { type Runtime, copyInto } from "./hermes";
import { reportProblem } from "./problems";

/** An error that the real library gives too. Any other that a fake throws fails the test. */
export class NativeError extends Error {
  constructor(
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

type Method = (this: object, ...args: unknown[]) => unknown;

/** Carries answers and errors from fakes into the app. An async one answers in a later turn. */
export function createBridge(runtime: Runtime, loop: EventLoop) {
  const exposed = new WeakSet<object>();

  function appError(error: unknown): unknown {
    if (error instanceof NativeError)
      return Object.assign(new runtime.Error(error.message), { code: error.code });
    if (!(error instanceof runtime.Error)) reportProblem(error);
    return error;
  }

  const later = (answer: Promise<unknown>) =>
    new runtime.Promise((resolve, reject) =>
      answer.then(
        (value) => loop.post(() => resolve(copyInto(runtime, value))),
        (error) => loop.post(() => reject(appError(error))),
      ),
    );

  const bridged = (method: Method): Method =>
    function (...args) {
      try {
        if ([this, ...args].some((each) => releasedObjects.has(each as object)))
          throw new Error(`${method.name} was called with an object that is already released`);
        const answer = method.apply(this, args);
        return answer instanceof Promise ? later(answer) : copyInto(runtime, answer);
      } catch (error) {
        throw appError(error);
      }
    };

  function exposeClass(prototype: object): void {
    if (!(prototype instanceof SharedObject) || exposed.has(prototype)) return;
    exposed.add(prototype);
    exposeClass(Object.getPrototypeOf(expose(prototype)));
  }

  /** Bridges, in place, an object's functions, getters and classes. */
  function expose<Members extends object>(members: Members): Members {
    for (const [key, { value, get }] of Object.entries(Object.getOwnPropertyDescriptors(members))) {
      if (get) Object.defineProperty(members, key, { get: bridged(get) });
      else if (typeof value !== "function") continue;
      else if (value.prototype instanceof SharedObject) exposeClass(value.prototype);
      else Object.defineProperty(members, key, { value: bridged(value) });
    }
    return members;
  }

  return expose;
}
