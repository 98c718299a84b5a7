import { expect, it } from "vitest";

import { painterBill } from "../../../test/letters";
import { proposeTask } from "../draft/proposeTask";
import { suggestPayment } from "../paymentCode/suggestPayment";
import { EMPTY_PAYMENT } from "./paymentSchema";
import { withoutPayment } from "./withoutPayment";

it("a shared bill's notes keep every word but the values that its payment holds", () => {
  const context = { now: { date: "2027-01-06", time: "10:00" }, locale: "de-DE" };
  const { notes, suggestion } = proposeTask(painterBill(), null, context);
  expect(withoutPayment(notes, suggestPayment(suggestion.document, []))).toBe(
    painterBill("…").replaceAll("2027-0388", "…").replace("1.124,60", "…"),
  );
});

it.each([
  ["Pay £15 by 15 March at 15 High St, not £150", "Pay £… by 15 March at 15 High St, not £150"],
  ["GBP15.00, 15,- or 115.00 or £15.50", "GBP…, …,- or 115.00 or £15.50"],
  ["Sort code 20 00 15, account 5577 9911.", "Sort code …, account …."],
  ["Quote inv 12/b, not INV-12/B2", "Quote …, not INV-12/B2"],
])("finds the values as people write them, and nothing else: %s", (text, left) => {
  const values = { amount: "15.00", currency: "GBP", reference: "INV-12/B" };
  const account = { sortCode: "20-00-15", accountNumber: "55779911" };
  expect(withoutPayment(text, { ...EMPTY_PAYMENT, ...values, ...account })).toBe(left);
});

it("leaves out the sums and references of later instalments too", () => {
  const instalments = [{ date: "2027-05-01", amount: "99.00", reference: "CT-02", sources: {} }];
  const plan = { ...EMPTY_PAYMENT, amount: "101.00", instalments };
  expect(withoutPayment("1 April £101.00; 1 May £99.00, CT-02", plan)).toBe(
    "1 April £…; 1 May £…, …",
  );
});
