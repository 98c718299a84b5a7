import { expect, it } from "vitest";

import { showBackgroundFailure } from "./failures";
import { hideToast, showUndo, useToast } from "./toast";

const shown = () => useToast.getState().toast?.message;

it("shows a background failure once, after the Undo that is on screen", () => {
  showUndo("Done: Pay rent", async () => {});
  showBackgroundFailure(new Error("ENOSPC"), "Sync could not finish.");
  showBackgroundFailure(new Error("ENOSPC"), "Sync could not finish.");
  expect(shown()).toBe("Done: Pay rent");
  hideToast();
  expect(shown()).toMatch(/^Sync could not finish\. This phone is out of space/);
  hideToast();
  expect(shown()).toBeUndefined();
});
