import { expect, it } from "vitest";

import { allDay } from "../due/due";
import { EMPTY_PAYMENT } from "../payment/paymentSchema";
import { correctionOf, draftPayment } from "./draftPayment";

const due = allDay("2027-02-01");
const corrected = (read, shown, change) =>
  draftPayment(read, { corrections: [correctionOf(shown, { ...shown, ...change }, "GBP")] }, due);

it("the currency that the form fills in gives way to a retake's, and one that is chosen doesn't", () => {
  const shown = { ...EMPTY_PAYMENT, reference: "A 1" };
  const retake = { ...shown, amount: "12.00", currency: "EUR" };
  expect(corrected(retake, shown, { currency: "GBP" }).currency).toBe("EUR");
  expect(corrected(retake, shown, { currency: "CHF" }).currency).toBe("CHF");
  expect(corrected(retake, shown, { currency: "GBP", amount: "9.00" }).currency).toBe("GBP");
});

it("a reduced sum that is typed in doesn't run out", () => {
  const sources = { amount: { boxes: [], discountEnds: "2027-01-18" } };
  const read = { ...EMPTY_PAYMENT, amount: "35.00", reference: "PCN 1", sources };
  const shown = draftPayment(read, { corrections: [] }, due);
  expect(shown.amount).toBeNull();
  expect(corrected(read, shown, { amount: "35.00" }).amount).toBe("35.00");
});
