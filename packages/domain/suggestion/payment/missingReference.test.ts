import { describe, it } from "vitest";

import { checkLetter } from "../../../../test/suggestion/letters";

const checkReference = (body, reference) =>
  checkLetter(
    "en",
    "Your bill",
    `${body}\n\nPlease pay £20.00 by 2 April.`,
    `04-02 20.00 ${reference}`,
  );

describe("no other number stands in for a reference that was not read", () => {
  it.each([
    ["Invoice number: 5512\nPayment reference: #~", "-"],
    ["Invoice number: #~\nCustomer number: 77120", "-"],
    ["Invoice number: 5512\n\nQuote your customer number when you pay.", "-"],
    ["Customer number: 77120", "77120"],
    ["Number   5512\n\nQuote the invoice number when you pay.", "5512"],
  ])("%j", checkReference);

  it("nor the next instalment's", () =>
    checkLetter(
      "it",
      "Avviso di pagamento",
      `Rata   Scadenza     Importo    Codice avviso
1      30/04/2027   104,00 €   #~
2      31/07/2027   104,00 €   3010 0000 0448 1208 56
3      31/10/2027   104,00 €   3010 0000 0448 1209 57`,
      "04-30 104.00 -",
    ));
});

describe("a row of values that has become one line", () => {
  it.each([
    ["Account Service address Notice date\n04-11870-02 815 ELM ST 03/03/2027", "-"],
    [
      "Date Customer number Landline Our ref\n3 March 2027 QN4091 01632 960774 COL/R1/0817\n\nTransfer it to sort code 00-50-99, account number 82194366, quoting QN4091.",
      "QN4091",
    ],
  ])("%j", checkReference);
});
