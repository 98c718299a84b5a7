import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { completeTask } from "../task/completeTask";
import { createTask } from "../task/createTasks";
import { followUp } from "./followUp";

it("a follow-up has the same pages and a reminder, and nothing to pay or tick again", async () => {
  const { write, read } = await launchTestApp();
  const pages = ["1", "2"].map((name) => ({
    kind: "photo",
    filePath: `media/${name}.jpg`,
    ocrText: name,
  }));
  const second = await write(async (tx) => {
    const id = await createTask(tx, {
      title: "Claim ".repeat(33),
      attachments: [...pages, { kind: "proofPhoto", filePath: "media/proof.jpg" }],
      steps: [{ title: "Sign" }],
      payment: { ...EMPTY_PAYMENT, amount: "5.00" },
    });
    await completeTask(tx, id);
    return followUp(
      tx,
      await followUp(tx, id, "2027-01-14", "Follow up:"),
      "2027-01-21",
      "Follow up:",
    );
  });
  expect(await read((db) => readTaskDetail(db, second))).toMatchObject({
    title: expect.stringMatching(/^Follow up: Claim /),
    status: "open",
    due: { date: "2027-01-21", time: null },
    reminders: { offsets: [0] },
    attachments: pages,
    steps: [],
    payment: null,
  });
});
