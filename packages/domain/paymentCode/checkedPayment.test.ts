import { expect, it } from "vitest";

import { TODAY, readLetter } from "../../../test/suggestion/letters";
import { allDay } from "../due/due";
import { editedPayment } from "../payment/editedPayment";
import { EMPTY_PAYMENT } from "../payment/paymentSchema";
import { paymentByDue, paymentForDate } from "./paymentByDue";
import { suggestPayment } from "./suggestPayment";

const read = {
  ...EMPTY_PAYMENT,
  amount: "35.00",
  sources: { amount: { filePath: "media/fine.jpg", boxes: [] } },
};
const [proposed, later] = [{ due: allDay("2027-01-15"), role: "discount" }, allDay("2027-02-15")];

it("a checked payment gets the sum of the instalment that is chosen next", () => {
  const instalments = [{ date: later.date, amount: "33.00", reference: null, sources: {} }];
  const checked = { ...read, payee: "Council", instalments };
  expect(paymentForDate(checked, later)).toMatchObject({
    payee: "Council",
    amount: "33.00",
  });
});

it("its discount runs out, but a sum that was typed stays", () => {
  const reduced = paymentByDue(read, proposed, proposed.due);
  const checked = (typed) => editedPayment(reduced, typed).payment;
  expect(reduced.amount).toBe("35.00");
  expect(paymentForDate(checked({ payee: "Council" }), later).amount).toBeNull();
  expect(paymentForDate(checked({ amount: "70.00" }), later).amount).toBe("70.00");
});

it.each([
  ["within 14 days", "2027-03-17", "35.00"],
  ["within 14 days", "2027-03-18", undefined],
  ["by 8 March 2027", TODAY, undefined],
])("a fine that is reduced if paid %s is, on %s, %s", (when, day, amount) => {
  const body = `The charge is £70.00. It is reduced to £35.00 if paid ${when}.`;
  const { document, due } = readLetter("en", "Penalty charge notice", body);
  const payment = paymentByDue(suggestPayment(document, []), due, allDay(day));
  expect(payment.amount ?? undefined).toBe(amount);
});
