import { editedPayment } from "@packages/domain/payment/editedPayment";
import { describe, expect, it } from "vitest";

import { painterBill } from "../../../../test/letters";
import {
  addBill,
  addPage,
  goTo,
  launch,
  openTask,
  replaceFirstPage,
} from "../../../../test/oneTaskSteps";
import { followUp } from "../../commands/followUp/followUp";
import { setPayment } from "../../commands/payment/paymentCommands";

const letter = (month, body) => `Northbrook Water Ltd
1 Market Square, Northbrook NB1 1AA

Your water bill
Date of issue: 4 ${month} 2027

Dear Mr Example,
${body}`;
const demand = (month, sum) => `Amount due: £${sum}
Please pay by 25 ${month} 2027.
Sort code: 20-45-77
Account number: 40317788
Payment reference: 55012277`;
const bill = (month, sum) => letter(month, demand(month, sum));
const COVER = letter("February", "Here is your bill. The details are overleaf.");

const paymentOf = async (app) => (await openTask(app)).payment;

async function launchInFebruary(typed = {}) {
  const app = await launch();
  const id = await addBill(app, bill("January", "41.20"));
  const { payment } = editedPayment(await paymentOf(app), typed);
  await app.write((tx) => setPayment(tx, id, payment));
  await app.editTask("Bill", { repeatRule: { mode: "fixed", interval: 1, unit: "month" } });
  await app.tick();
  goTo(app, "2027-02-06T10:00");
  return app;
}

describe.each([
  ["read", {}, "41.20"],
  ["typed", { amount: "40" }, "40.00"],
])("a monthly sum that was %s", (_, typed, amount) => {
  it.each([addPage, replaceFirstPage])("gives way to the next bill after %o", async (add) => {
    const app = await launchInFebruary(typed);
    await add(app, bill("February", "88.70"));
    expect(await paymentOf(app)).toMatchObject({ amount: "88.70", accountNumber: "40317788" });
  });

  it("gives way to one on the next bill's second page", async () => {
    const app = await launchInFebruary(typed);
    await replaceFirstPage(app, COVER);
    expect((await paymentOf(app)).sources.amount.filePath).toBeUndefined();
    await addPage(app, demand("February", "88.70"));
    expect((await paymentOf(app)).amount).toBe("88.70");
  });

  it("stays when a note is added", async () => {
    const app = await launchInFebruary(typed);
    await addPage(app, "Meter is under the sink");
    expect((await paymentOf(app)).amount).toBe(amount);
  });
});

it.each([
  ["whose sum is unreadable", bill("February", "8B.70")],
  ["in credit", letter("February", "Your account is £12.00 in credit.\nYou have nothing to pay.")],
])("last month's sum goes when its page is replaced by a bill %s", async (_, words) => {
  const app = await launchInFebruary();
  await replaceFirstPage(app, words);
  expect((await paymentOf(app))?.amount ?? null).toBeNull();
});

it("a wrong bill that is replaced by one of two pages leaves no account behind", async () => {
  const app = await launch();
  await addBill(app, painterBill());
  await replaceFirstPage(app, COVER);
  await addPage(app, demand("February", "88.70"));
  expect(await paymentOf(app)).toMatchObject({ amount: "88.70", currency: "GBP", iban: null });
});

it("a follow-up gets no payment from a page that repeats the sum", async () => {
  const app = await launch();
  const id = await addBill(app, bill("January", "41.20"));
  await app.tick();
  await app.write((tx) => followUp(tx, id, "2027-01-21", "Follow up:"));
  await addPage(app, demand("January", "41.20"));
  expect(await paymentOf(app)).toBeNull();
});
