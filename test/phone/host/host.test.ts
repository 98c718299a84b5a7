import { expect } from "vitest";

import { adapterContract } from "../contracts/contract";
import { takeProblems } from "./problems";

const FAULTS = {
  "console.warn('a warning')": /a warning/,
  "console.error('an error')": /an error/,
  "setTimeout(() => { throw new Error('in a timer') }, 10)": /in a timer/,
  "Promise.reject(new Error('never caught'))": /never caught/,
  "try { expo.modules.ExpoHaptics.rumble() } catch {}": /ExpoHaptics\.rumble has no fake/,
  "expo.modules.ExpoContacts": /ExpoContacts has no fake/,
  "expo.modules.ExpoHaptics.impactAsync('violent').catch(() => {})": /violent/,
  "setTimeout(() => [2, 1].toSorted())": /toSorted is not a function/,
  "setTimeout(() => new Intl.Segmenter())": /Segmenter is not a constructor/,
};

adapterContract(
  "whatever goes wrong in the app is a problem that fails its test",
  async (_ports, phone) => {
    for (const [code, problem] of Object.entries(FAULTS)) {
      phone.app.runtime.eval(code);
      await phone.wait(100);
      expect(takeProblems().join(), code).toMatch(problem);
    }
  },
);
