import { editedPayment } from "@packages/domain/payment/editedPayment";
import { describe, expect, it } from "vitest";

import { painterBill } from "../../../../test/letters";
import {
  addBill,
  addPage,
  goTo,
  launch,
  openTask,
  removePage,
  replaceFirstPage,
} from "../../../../test/oneTaskSteps";
import { followUp } from "../../commands/followUp/followUp";
import { restorePages } from "../../commands/page/changePages";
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

describe.each([addPage, replaceFirstPage])("after %o, last month's sum goes for a bill", (add) => {
  it.each([
    ["whose sum is unreadable", bill("February", "8B.70")],
    [
      "in credit",
      letter("February", "Your account is £12.00 in credit.\nYou have nothing to pay."),
    ],
  ])("%s", async (_, words) => {
    const app = await launchInFebruary();
    await add(app, words);
    expect((await paymentOf(app))?.amount ?? null).toBeNull();
  });
});

describe("the next bill", () => {
  const SUM_ONLY = letter("February", "Amount due: £88.70\nPlease pay by 25 February 2027.");
  const HOW_TO_PAY =
    "How to pay\nSort code: 30-11-22\nAccount number: 77881234\nPayment reference: 55019999";

  it.each([
    [[SUM_ONLY, HOW_TO_PAY]],
    [[letter("February", HOW_TO_PAY), "Amount due: £88.70\nPlease pay by 25 February 2027."]],
  ])("brings its own account and reference from two pages", async (pages) => {
    const app = await launchInFebruary();
    for (const words of pages) await addPage(app, words);
    expect(await paymentOf(app)).toMatchObject({
      amount: "88.70",
      sortCode: "30-11-22",
      accountNumber: "77881234",
      reference: "55019999",
    });
  });

  it.each([
    [{}, null],
    [{ reference: "FLAT 4B" }, "FLAT 4B"],
  ])(
    "that has neither leaves the account, and a reference only if it was typed: %j",
    async (typed, reference) => {
      const app = await launchInFebruary(typed);
      await addPage(app, SUM_ONLY);
      expect(await paymentOf(app)).toMatchObject({
        amount: "88.70",
        accountNumber: "40317788",
        reference,
      });
    },
  );

  it("has its discount", async () => {
    const app = await launchInFebruary();
    await addPage(
      app,
      letter("February", "The charge is £70.00.\nIt is reduced to £35.00 if paid within 14 days."),
    );
    expect(await paymentOf(app)).toMatchObject({
      amount: "35.00",
      sources: { amount: { discountEnds: "2027-02-18" } },
    });
  });

  it("counts also after the one before it was removed", async () => {
    const app = await launchInFebruary();
    await addPage(app, bill("February", "88.70"));
    await app.tick();
    goTo(app, "2027-03-06T10:00");
    await removePage(app, 1);
    await addPage(app, bill("March", "30.10"));
    expect((await paymentOf(app)).amount).toBe("30.10");
  });

  it("counts also after the Undo of removing last month's", async () => {
    const app = await launchInFebruary();
    const before = await removePage(app, 0);
    const { id: taskId } = await openTask(app);
    await app.write((tx) => restorePages(tx, { taskId }, before));
    await addPage(app, bill("February", "30.10"));
    expect((await paymentOf(app)).amount).toBe("30.10");
  });

  it("is not a stranger's bill, nor a receipt", async () => {
    const app = await launchInFebruary({ amount: "45" });
    await addPage(app, painterBill());
    await removePage(app, 1);
    await addPage(app, "Receipt\nThank you for your payment.\nAmount paid: £41.20");
    expect(await paymentOf(app)).toMatchObject({ amount: "45.00", accountNumber: "40317788" });
  });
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
