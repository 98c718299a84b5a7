import { expect, it } from "vitest";

import { accountKindOf } from "./accountKind";
import { editedPayment } from "./editedPayment";
import { EMPTY_PAYMENT } from "./paymentSchema";

function typed(field, text) {
  const { payment, errors } = editedPayment(null, { [field]: text });
  return errors[field]?.issues[0].message.replace("payment.", "") ?? payment[field];
}

it.each([
  ["amount", ["1124.60", "1.124,60", "£1,124.6", "1'124.60", "1\u202f124,60 €"], "1124.60"],
  ["amount", ["12", "12,-", "12.–", "012,", " $ 12 "], "12.00"],
  ["amount", [",5", "0.50"], "0.50"],
  ["amount", ["1.250", "1,250", "€1.250"], "invalid.ambiguousAmount"],
  ["amount", ["0", "-5", "1.2.3", "1.124.60", "ten", "1e3", ",", "1234567890"], "invalid.amount"],
  ["iban", ["IBAN: de89 3704 0044 0532 0130 00\n"], "DE89370400440532013000"],
  ["iban", ["DE89 3704 0044 0532 0130 08", "DE89"], "invalid.iban"],
  ["sortCode", ["005923", "00 59 23", "00-59-23"], "00-59-23"],
  ["routingNumber", ["021000022"], "invalid.routingNumber"],
  ["reference", [" Invoice 12\r\nFlat 4 "], "Invoice 12 Flat 4"],
  ["reference", ["", "  "], null],
])("%s typed as %j is %s", (field, texts, stored) => {
  expect(texts.map((text) => typed(field, text))).toEqual(texts.map(() => stored));
});

it("only a value that is changed loses its place on the page", () => {
  const source = { filePath: "media/1.jpg", boxes: [] };
  const sources = { amount: source, reference: source };
  const before = { ...EMPTY_PAYMENT, amount: "12.50", reference: "A1", sources };
  const { payment } = editedPayment(before, { amount: "12,5", reference: "A7" });
  expect(payment.sources).toEqual({ amount: source });
  expect(before.sources.reference).toBe(source);
});

it("the account is shown as the region's banks ask for it, if the bill has that form", () => {
  const iban = { ...EMPTY_PAYMENT, iban: "GB83LARK00412755170934" };
  const both = { ...iban, sortCode: "00-41-27" };
  expect([accountKindOf(both, "en-GB"), accountKindOf(both, "de-DE")]).toEqual([
    "sortCode",
    "iban",
  ]);
  expect([accountKindOf(iban, "en-GB"), accountKindOf(null, "en-US")]).toEqual([
    "iban",
    "routingNumber",
  ]);
});
