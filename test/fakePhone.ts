import type { Files } from "@packages/platform/files";

import type { FakeClock } from "./fakeClock";
import type { FakeLifecycle } from "./fakeLifecycle";
import type { FakePermissions } from "./fakePermissions";

/** The parts of a pretend phone that the other fakes lean on, in tests and in the browser. */
export type FakePhone = {
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  permissions: FakePermissions;
  files: Files;
};
