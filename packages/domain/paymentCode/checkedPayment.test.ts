import { expect, it } from "vitest";

import { allDay } from "../due/due";
import { editedPayment } from "../payment/editedPayment";
import { EMPTY_PAYMENT } from "../payment/paymentSchema";
import { paymentByDue, paymentForDate } from "./paymentByDue";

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
