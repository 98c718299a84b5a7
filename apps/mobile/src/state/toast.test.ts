import { expect, it } from "vitest";

import { hideToast, showUndo, useToast } from "./toast";

it("undoes quick changes one after the other, but none whose toast has gone", async () => {
  const undone = [];
  const change = (name) => showUndo(name, async () => undone.push(name));
  change("Old");
  hideToast();
  change("First");
  change("Second");

  for (let { toast } = useToast.getState(); toast; { toast } = useToast.getState()) {
    hideToast();
    await toast.action.run();
  }
  expect(undone).toEqual(["Second", "First"]);
});
