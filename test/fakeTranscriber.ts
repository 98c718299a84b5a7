import type { Transcriber } from "@packages/platform/transcriber";

import type { FakePhone } from "./fakePhone";

type Answer = Awaited<ReturnType<Transcriber["transcribe"]>>;

export type FakeTranscriber = Transcriber & {
  answerWith(answer: () => Answer | Promise<Answer>): void;
};

/** It is `unavailable` until it is told what to answer. */
export function createFakeTranscriber({ permissions }: FakePhone): FakeTranscriber {
  let answer = (): Answer | Promise<Answer> => "unavailable";
  return {
    transcribe: async () =>
      (await permissions.status("speech")) === "granted" ? answer() : "denied",
    installLanguage: async () => {},
    answerWith(next) {
      answer = next;
    },
  };
}
