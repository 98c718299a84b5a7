import { expect, it } from "vitest";

import { allDay } from "../due/due";
import { EMPTY_PAYMENT } from "../payment/paymentSchema";
import { checkedPaymentByDue } from "./paymentByDue";

const read = { ...EMPTY_PAYMENT, amount: "35.00" };
const [proposed, later] = [{ due: allDay("2027-01-15"), role: "discount" }, allDay("2027-02-15")];

it("a checked payment gets the sum of the instalment that is chosen next", () => {
  const instalments = [{ date: later.date, amount: "33.00", reference: null, sources: {} }];
  const checked = { ...read, payee: "Council", instalments };
  expect(checkedPaymentByDue(checked, read, null, later)).toMatchObject({
    payee: "Council",
    amount: "33.00",
  });
});

it("its discount runs out, but a sum that was typed stays", () => {
  expect(checkedPaymentByDue(read, read, proposed, later).amount).toBeNull();
  expect(checkedPaymentByDue({ ...read, amount: "70.00" }, read, proposed, later).amount).toBe(
    "70.00",
  );
});
