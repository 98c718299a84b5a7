import fc from "fast-check";
import { composeIBAN, friendlyFormatIBAN } from "ibantools";
import { describe, expect, it } from "vitest";

import { PAINTER_IBAN, epcCode, painterBill } from "../../../test/letters";
import { EMPTY_PAYMENT } from "../payment/paymentSchema";
import { suggestTask } from "../suggestion/suggestTask";
import { readPaymentCode } from "./readPaymentCode";
import { suggestPayment } from "./suggestPayment";
import { writeEpcCode } from "./writeEpcCode";

const CONTEXT = { now: { date: "2027-01-07", time: "09:30" }, locale: "de-DE" };
const documentOf = (text) => suggestTask({ text }, CONTEXT).document;
const offered = (document, ...codes) => suggestPayment(document, [{ filePath: "1.jpg", codes }]);

const QR_REFERENCE = "210000000003139471430009017";
const swissCode = ({ amount = "386.45", type = "QRR", reference = QR_REFERENCE } = {}) =>
  [
    ["SPC", "0200", "1", "CH4431999123000889012"],
    ["S", "Praxis Zürcher AG", "Lindenrain", "7", "3999", "Oberwilen", "CH"],
    Array(7).fill(""),
    [amount, "CHF"],
    ["S", "Reto Beispiel", "Mattenweg", "18", "3998", "Niederwilen", "CH"],
    [type, reference, "Behandlung", "EPD"],
  ]
    .flat()
    .join("\r\n");

describe("reading a code", () => {
  it("gives a QR-bill's creditor, and its message where it has no reference", () => {
    expect(readPaymentCode(swissCode())).toMatchObject({
      payee: "Praxis Zürcher AG",
      iban: "CH4431999123000889012",
      amount: "386.45",
      currency: "CHF",
      reference: QR_REFERENCE,
    });
    const open = swissCode({ amount: "", type: "NON", reference: "" });
    expect(readPaymentCode(open)).toMatchObject({ amount: null, reference: "Behandlung" });
  });

  it("takes an EPC code of either version, which may end after any field", () => {
    const start = `BCD\r\n001\r\n2\r\nSCT\r\nCOBADEFFXXX\r\nVerein\r\n${PAINTER_IBAN}`;
    expect(readPaymentCode(start)).toMatchObject({ payee: "Verein", amount: null });
    expect(readPaymentCode(`${start}\r\nEUR12.3\r\n\r\nRF18539007547034`)).toMatchObject({
      amount: "12.30",
      reference: "RF18539007547034",
    });
  });

  it.each([
    ["a link", "https://example.com/BCD"],
    ["a wrong IBAN", epcCode("5", "", "DE88370400440532013000")],
    ["an amount with three places", epcCode("1.124", "")],
    ["a wrong QR reference", swissCode({ reference: QR_REFERENCE.replace("21", "27") })],
    ["a Swiss notice that is not for payment", swissCode({ amount: "0.00" })],
  ])("refuses %s", (_, text) => expect(readPaymentCode(text)).toBeNull());
});

describe("writing an EPC code", () => {
  const payment = { ...EMPTY_PAYMENT, payee: "Verein", iban: PAINTER_IBAN, currency: "EUR" };

  it("puts a creditor reference in its own field, and ends with the last value", () => {
    const start = `BCD\n002\n1\nSCT\n\nVerein\n${PAINTER_IBAN}`;
    expect(writeEpcCode(payment)).toBe(start);
    expect(writeEpcCode({ ...payment, amount: "5.00", reference: "RF18 5390 0754 7034" })).toBe(
      `${start}\nEUR5.00\n\nRF18539007547034`,
    );
  });

  it.each([
    { currency: "GBP" },
    { payee: null },
    { iban: "CH9300762011623852957" },
    { payee: "ü".repeat(70), reference: "ü".repeat(140) },
  ])("gives none for %j", (change) => expect(writeEpcCode({ ...payment, ...change })).toBeNull());
});

describe("print and code together", () => {
  const bill = documentOf(painterBill());

  it("the code wins, and a sure value that differs is kept to be shown", () => {
    const { amount, reference, sources } = offered(bill, epcCode("1142.60", "RE 2027-0388"));
    expect([amount, reference]).toEqual(["1142.60", "RE 2027-0388"]);
    expect(Object.values(sources).flatMap(({ printed }) => printed ?? [])).toEqual(["1124.60"]);
  });

  it("of several codes the one for the printed sum counts, or else only what they share", () => {
    const others = [epcCode("562.30", "Rate 1"), epcCode("562.31", "Rate 2")];
    expect(offered(bill, ...others, epcCode("1124.60", "Gesamt")).reference).toBe("Gesamt");
    expect(offered(null, ...others)).toMatchObject({
      iban: PAINTER_IBAN,
      amount: null,
      reference: null,
    });
  });

  it("an instalment takes only its own code", () => {
    const read = (value) => ({ value, page: 0, boxes: [] });
    const instalments = [
      { date: read("2027-01-26"), amount: read("600.00"), reference: null },
      { date: read("2027-02-26"), amount: read("524.60"), reference: null },
    ];
    const plan = { ...bill, payment: { ...bill.payment, ...instalments[0] }, instalments };
    expect(offered(plan, epcCode("1124.60", "Gesamt"), epcCode("524.60", "Rate 2"))).toMatchObject({
      amount: "600.00",
      instalments: [{ reference: null }, { amount: "524.60", reference: "Rate 2" }],
    });
  });

  it("a bill that is settled has no payment, whatever its code says", () => {
    expect(offered({ ...bill, payment: null, hasNothingToPay: true }, epcCode("5", ""))).toBeNull();
  });

  it("no IBAN with one digit misread as another is ever offered", () => {
    const accounts = fc.oneof(
      ...Object.entries({
        DE: /^\d{18}$/,
        AT: /^\d{16}$/,
        CH: /^\d{17}$/,
        NL: /^ABNA\d{10}$/,
        FR: /^\d{23}$/,
        ES: /^\d{20}$/,
        IT: /^X\d{22}$/,
        GB: /^LARK\d{14}$/,
      }).map(([countryCode, form]) =>
        fc.stringMatching(form).map((bban) => composeIBAN({ countryCode, bban })),
      ),
    );
    fc.assert(
      fc.property(accounts, fc.nat(), fc.integer({ min: 1, max: 9 }), (iban, place, shift) => {
        const digits = [...iban.matchAll(/\d/g)];
        const { index, 0: digit } = digits[place % digits.length];
        const misread =
          iban.slice(0, index) + ((Number(digit) + shift) % 10) + iban.slice(index + 1);
        const inPrint = (text) => offered(documentOf(painterBill(friendlyFormatIBAN(text)))).iban;
        expect(inPrint(iban)).toBe(iban);
        expect(inPrint(misread)).toBeNull();
        expect(offered(null, epcCode("5", "", misread))).toBeNull();
      }),
    );
  });
});
