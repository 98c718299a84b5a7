import { describe, expect, it } from "vitest";

import { drawnPage, read, readLetter } from "../../../../test/suggestion/letters";

const [IBAN, OTHER_IBAN] = ["DE89 3704 0044 0532 0130 00", "DE02 1001 0010 0006 8201 01"];
const HEADINGS = {
  en: "Invoice",
  de: "Rechnung",
  fr: "Facture",
  es: "Factura",
  it: "Fattura",
  nl: "Factuur",
};

const paymentOf = (language, body) =>
  readLetter(language, HEADINGS[language], body).document?.payment;
const onPage = (body) =>
  read(
    drawnPage(
      `#Tern Water Ltd\n4 Weir Road, York YO1 7HH\n\nMr Rowan Pike\n9 Elm Close\nHull HU5 2PT\n3 March 2027\n\n#Your bill\n\n${body}`,
      -3,
    ),
  ).document;

describe("the amount", () => {
  it.each([
    ["en", "Subtotal £100.00\nVAT £20.00\nTotal £120.00", "120.00 GBP"],
    ["en", "Total £120.00\nDeposit £50.00\nBalance due £70.00", "70.00 GBP"],
    ["en", "Item   Amount\nParts  100.00\nWork   20.00\nAll    120.00", "120.00 null"],
    ["en", "Total  120.00\nPaid  50.00\nBalance  70.00", "70.00 null"],
    ["en", "Previous balance due $310.00\nAmount due $1,204.50", "1204.50 USD"],
    ["en", "Amount due $80.00\nAmount due if paid after April 2 $88.00", "80.00 USD"],
    ["en", "New balance $900.00\nMinimum payment $35.00", "35.00 USD"],
    ["en", "Please pay £45 by 2 April, or we will add a late fee of £12.", "45.00 GBP"],
    ["en", "The charge is £70.00. It is reduced to £35.00 if paid within 14 days.", "35.00 GBP"],
    [
      "en",
      "The trip costs £18.50. Children may bring £3.00 to spend. Please pay by 2 April.",
      "18.50 GBP",
    ],
    ["en", "Pay £45 at the desk of the hall when you come. Tea is £2.", "45.00 GBP"],
    [
      "en",
      "Please transfer £45 to us for the hall and the piano. Others have been paying £60 for the same room.",
      "45.00 GBP",
    ],
    ["en", "Pay £45 by 2 April, and pay £60 at the gate.", "45.00 GBP"],
    [
      "en",
      "Total £70.00\n\nReduced fee £35.00\n\nThe discount applies if paid within 14 days.",
      "35.00 GBP",
    ],
    ["en", "Total £30.00\n\nTotal £120.00", "120.00 GBP"],
    ["en", "Parts  100.00\nWork   20.00\nTotal  120.00\n\n\n\nBalance due £70.00", "70.00 GBP"],
    ["en", "Previous balance due $910.00\nAmount due $204.50", "204.50 USD"],
    ["en", "Total interest £150.00\nTotal per year £480.00\nTotal £42.00", "42.00 GBP"],
    [
      "en",
      "A deposit of £45 from each family in the class is needed by 2 April.\n\n\n\nBalance due £300.00 by 1 June",
      "45.00 GBP",
    ],
    [
      "en",
      "Invoice no. 12\n\nItem   Total\nNails  30.00\nPaint  92.00\nTape   5.00",
      "undefined null",
    ],
    ["en", "Total £80.00\n\nThe deposit has been paid. Please transfer the rest.", "80.00 GBP"],
    [
      "de",
      "Gesamt 140,00 €\n\nIhr künftiger Abschlag steigt. Er beträgt dann 108,00 € und ist wie gewohnt zu zahlen.",
      "140.00 EUR",
    ],
    ["de", "Summe netto 1.000,00\nMwSt. 190,00\nSumme inkl. MwSt. 1.190,00 €", "1190.00 EUR"],
    ["de", "Gesamt 1.190,00 €\nabzüglich Anzahlung 500,00 €\nEs bleiben 690,00 €", "690.00 EUR"],
    ["de", "Total Fr. 1'240.–", "1240.00 CHF"],
    [
      "de",
      "Rechnungsbetrag 80,00 €\nMahngebühr 5,00 €\n\nBitte überweisen Sie 85,00 € bis zum 19.03.2027.",
      "85.00 EUR",
    ],
    [
      "de",
      "Gesamt 500,00 €\n\nBei Zahlung bis 13.03.2027 ziehen Sie 10,00 € Skonto ab.",
      "500.00 EUR",
    ],
    ["fr", "Total HT 1 000,00 €\nTotal TTC 1 200,00 €", "1200.00 EUR"],
    ["es", "Base imponible 100,00\nTotal a pagar: 121,00 euros", "121.00 EUR"],
    ["it", "La quota è di euro 48,00, da versare entro il 2 aprile.", "48.00 EUR"],
    ["nl", "Totaal excl. btw € 50,00\nTotaal incl. btw € 60,50", "60.50 EUR"],
  ])("in %s: %j", (language, body, sum) => {
    const payment = paymentOf(language, body);
    expect(`${payment?.amount?.value} ${payment?.currency}`).toBe(sum);
  });

  it("is left out where two readings are as good as each other", () => {
    expect(
      paymentOf("de", `Zahlbetrag 186,40 €\nZahlbetrag 136,40 €\nIBAN ${IBAN}`)?.amount,
    ).toBeNull();
  });

  it("stands out by its print", () => {
    expect(
      onPage("Amount\n#£48.00\n\nWater     48.00\n\n\n\nPrice     1.20")?.payment?.amount?.value,
    ).toBe("48.00");
  });

  it("is not a prize, nor a sum in the small print that happens to follow from others", () => {
    const prize = "Go paperless this year and you could win one of ten £100 vouchers.";
    expect(paymentOf("en", `Please pay by 2 April.\n\n${prize}`)).toBeNull();
    const page = `#£60.00

will be accepted if we receive it by 2 April.

A permit is £100.00 and a gate key is £70.00, and both are sold at our office.

~The manager can ask us to cancel a notice for those who spent more than £30.00 that day.`;
    expect(onPage(page)?.payment?.amount?.value).toBe("60.00");
  });

  it("is that of the slip", () => {
    expect(
      onPage("Total          CHF 260.00\n\nCurrency    Amount\nCHF         130.00")?.payment?.amount
        ?.value,
    ).toBe("130.00");
  });
});

describe("the account", () => {
  const ibanOf = (body) => paymentOf("de", `Gesamt 20,00 €\n\n${body}`)?.iban?.value ?? null;
  const iban = IBAN.replaceAll(" ", "");

  it.each([
    `IBAN:${iban}`,
    "IBAN DE89 37O4 0044 0532 0l30 00",
    `Bitte überweisen Sie den Betrag auf unser Konto ${IBAN.replace(" 0532", "\n0532")}.`,
    `Der Beitrag ist im April fällig. Bitte überweisen Sie ihn auf ${IBAN.replace(" 0130", "\n0130")} und nennen Sie dabei bitte immer auch die Nummer Ihres Vertrags sowie Ihren vollständigen Namen.`,
    `Ihr Konto ${OTHER_IBAN} war nicht gedeckt.\n\n${IBAN}`,
    `${OTHER_IBAN}\n\n${IBAN}\nVerwendungszweck 4471`,
    `${OTHER_IBAN}\n\n${IBAN}\n\n${IBAN}`,
    `Spendenkonto ${OTHER_IBAN}\n\n${IBAN}`,
    `${OTHER_IBAN}\n\nBitte überweisen Sie auf ${IBAN}.`,
  ])("is read from %j", (body) => expect(ibanOf(body)).toBe(iban));

  it("is never an IBAN with a misread digit", () => {
    for (let place = 2; place < iban.length; place++)
      expect(
        ibanOf(iban.slice(0, place) + ((Number(iban[place]) + 5) % 10) + iban.slice(place + 1)),
      ).toBeNull();
  });

  it("can be a bank's code with its account number, and has a payee", () => {
    const british =
      "Account number 70001234\n\nTotal £20.00\n\n\nAccount name: Alder Trading Ltd\nSort code 20 45 77\nAccount no. 31926819";
    expect(paymentOf("en", british)).toMatchObject({
      payee: { value: "Alder Trading Ltd" },
      sortCode: { value: "20-45-77" },
      accountNumber: { value: "31926819" },
    });
    expect(paymentOf("en", "Total $20.00\nRouting 011000015, account 4400123987")).toMatchObject({
      payee: { value: "Alder & Finch Ltd" },
      routingNumber: { value: "011000015" },
      accountNumber: { value: "4400123987" },
    });
    expect(
      paymentOf("en", "Total $20.00\nRouting 011000016, account 4400123987")?.routingNumber,
    ).toBeNull();
  });
});

describe("the reference", () => {
  it.each([
    ["en", "Invoice no. 2291\nCustomer no. 88120\nVAT no. 220 4417 62", "2291"],
    [
      "en",
      "Invoice no. 2291\nCustomer no. 88120\n\nPlease quote your customer number when you pay.",
      "88120",
    ],
    ["en", "Invoice no. 2291\n\nWhen you pay, use QUILL 4471 as the reference.", "QUILL 4471"],
    ["en", "Policy number HM-4471\n\nUse your policy number as the payment reference.", "HM-4471"],
    ["en", "Write Plot 17 on the back when you pay by cheque.", "Plot 17"],
    ["en", "Account number 7000 1234 56\n\nPay by 2 April.\n\n7000 1234 56", "7000 1234 56"],
    ["en", "Customer no. 88120\nOur ref KL/4471", undefined],
    ["en", "Customer no. 88120\nOur ref KL/4471\n\nPlot 88120", "88120"],
    [
      "en",
      "Policy no. HM-4471\nClaim no. 88120\n\nQuote your policy number when you pay.",
      "HM-4471",
    ],
    ["en", "Invoice no. 2291\n\nPlease use your surname as the reference.", undefined],
    ["en", "Booking ref SC-9044", "SC-9044"],
    ["en", "Citation no. FG-4471\nViolation 10.36.120", "FG-4471"],
    ["en", "Subject: Invoice no. 2291\n\nIt replaces invoice no. 2204.", "2291"],
    ["en", "Hello.\n\nPrevious invoice no. 2204\nInvoice no. 2291", "2291"],
    ["en", "Invoice no. 2291\nQuote VAT no. 220441762 when you pay.", "2291"],
    ["en", `Invoice no. 2291\n\nReference\nA321\nB654\n${IBAN}`, "2291"],
    ["de", "Rechnungsnummer 2291\nVerwendungszweck: Garten 17 Kiel", "Garten 17 Kiel"],
    ["de", "Kassenzeichen  5.0102.447120.3\n(bitte stets angeben)", "5.0102.447120.3"],
    [
      "de",
      "Rechnung Nr. 2291\n\n21 00000 00003 13947 14300 09017",
      "21 00000 00003 13947 14300 09017",
    ],
    ["de", "Rechnung Nr. 2291\n\nReferenz\n21 00000 00003 13947 14300 09011", undefined],
    ["fr", "N° client 88120\n\nMerci d'indiquer « PLUME 17 » sur votre virement.", "PLUME 17"],
    ["en", "We hold your details under the Data Protection Act (ZA522237).", undefined],
    ["de", `Kto-Nr. 532013000\nIBAN ${IBAN}`, undefined],
    ["es", "Número: F-2291", "F-2291"],
    ["it", "Fattura n. 12\n\n3020 0000 1234 5678 90", "3020 0000 1234 5678 90"],
    [
      "nl",
      "Factuurnummer 2291\n\nGraag betalen o.v.v. RF18 5390 0754 7034.",
      "RF18 5390 0754 7034",
    ],
  ])("in %s: %j", (language, body, reference) => {
    expect(paymentOf(language, `${body}\n\nTotal 20,00 €`)?.reference?.value).toBe(reference);
  });

  it.each([
    ["RF18 539O 0754 7O34", "RF18 5390 0754 7034"],
    ["RF18 539O 0754 7O35", undefined],
  ])("is mended from %s only if the check digits then hold", (printed, reference) => {
    expect(onPage(`Total £20.00\nPayment reference: ${printed}`)?.payment?.reference?.value).toBe(
      reference,
    );
  });

  it("is left out where a camera may have taken a 0 for an O", () => {
    expect(
      onPage("Total £20.00\nInvoice no. 2291\nPayment reference: PIKEO7")?.payment?.reference,
    ).toBeNull();
  });
});

describe("instalments", () => {
  const planOf = (body) =>
    onPage(body)?.instalments.map(({ date, amount, reference }) =>
      [date, amount, reference]
        .map((each) => each?.value)
        .join(" ")
        .trim(),
    );

  it("each have their own sum, from the next one on", () => {
    const table = `Total due      £301.00

Due on         Amount
01/03/2027     £101.00
01/04/2027     £100.50
01/05/2027     £99.50`;
    expect(planOf(table)).toEqual(["2027-04-01 100.50", "2027-05-01 99.50"]);
  });

  it("each have the reference of their own slip", () => {
    const slips = `First instalment                        Second instalment
£60.00 due 01/04/2027                   £40.00 due 01/10/2027
Payment reference: 7001 01              Payment reference: 7001 02`;
    expect(planOf(slips)).toEqual(["2027-04-01 60.00 7001 01", "2027-10-01 40.00 7001 02"]);
  });

  it("take the sum before them where slips stand side by side", () => {
    const slips = `First instalment                         Second instalment
Amount                 Due on            Amount                 Due on
£50.00                 01/04/2027        £30.00                 01/07/2027

Third instalment                         Fourth instalment
Amount                 Due on            Amount                 Due on
£20.00                 01/10/2027        £10.00                 01/12/2027`;
    expect(planOf(slips)).toEqual([
      "2027-04-01 50.00",
      "2027-07-01 30.00",
      "2027-10-01 20.00",
      "2027-12-01 10.00",
    ]);
  });

  it("count a row once that also says when it is late", () => {
    const table = `Instalment     Due date       Late after      Amount
First          01/04/2027     15/04/2027      £60.00
Second         01/10/2027     15/10/2027      £40.00`;
    expect(planOf(table)).toEqual(["2027-04-01 60.00", "2027-10-01 40.00"]);
  });

  it.each(["RF18 5390 0754 7034", "Flat 7 Instalment 1"])("leave %s to the first", (reference) => {
    const table = `Due on         Amount
01/04/2027     £60.00
01/10/2027     £40.00

Payment reference: ${reference}`;
    expect(planOf(table)).toEqual([`2027-04-01 60.00 ${reference}`, "2027-10-01 40.00"]);
  });
});

describe("a value that looks doubtful", () => {
  it("is a sum one digit from the total, if the deposit explains that", () => {
    const table =
      "Parts        £400.00\nWork         £52.00\nTotal        £452.00\nDeposit      -100.00\nTo pay       £352.00";
    expect(onPage(table)?.payment?.amount?.value).toBe("352.00");
  });

  it.each([
    ["en", "Bay number: 44-1820\n\nPlease pay £40.00 and quote the bay number.", "44-1820"],
    [
      "it",
      "Ordinanza n. 441820\n\nVersi 40,00 € indicando nella causale il numero dell'ordinanza.",
      "441820",
    ],
    ["it", "Totale     40,00 €\nCausale    Saldo fattura 88/2027", "Saldo fattura 88/2027"],
    ["en", "Citation no. 441820\nViolation code: 12-3610\nTotal £40.00", "441820"],
  ])("is the reference, by its label, in %s %j", (language, body, reference) => {
    expect(paymentOf(language, body)?.reference?.value).toBe(reference);
  });
});

describe("other people's money", () => {
  const under = (heading, body) =>
    read(
      drawnPage(`#Tern Glass Ltd\n4 Weir Road, York YO1 7HH\n3 March 2027\n\n#${heading}\n${body}`),
    ).document;

  it("is not asked for by a remittance advice", () => {
    const body = `*Your invoice      Due             Amount
71                 24/03/2027      £350.00

The above will be credited to your bank account in the next few days.`;
    expect(under("Remittance advice", body)).toMatchObject({ kind: "nothing", payment: null });
  });

  it("settles no invoice that cites its quotation", () => {
    const body = "Quotation Q-90\n\nGlazing      £80.00\nTotal        £80.00";
    expect(under("Invoice", body)?.payment?.amount?.value).toBe("80.00");
  });

  it.each([
    "Die Gegenseite hat bis zum 15.03.2027 an Sie 900,00 € zu zahlen.",
    "Den Anteil von 900,00 € haben wir Ihrer Krankenkasse belastet.",
  ])("leaves one's own to pay after %j", (aside) => {
    const body = `${aside}\n\nGesamtbetrag   80,00 €\n\nZahlbar bis 26.03.2027`;
    expect(paymentOf("de", body)?.amount?.value).toBe("80.00");
  });
});

describe("nothing is to pay", () => {
  it.each([
    "Total     £80.00\n\n#PAID",
    "Total     £80.00\n\nYour account is £12.00 in credit.",
    "Total     £80.00\n\nThis is not a bill.",
    "Amount due     -£80.00",
    "Amount due     £80.00\n\nIt will be taken from your account. Please make sure that you can pay.",
  ])("with %j", (body) => {
    expect(onPage(body)).toMatchObject({ kind: "nothing", hasNothingToPay: true, payment: null });
  });
});

describe("a shop's invoice", () => {
  const sumAfter = (language, line) => {
    const total = { de: "Gesamtbetrag", it: "Totale", nl: "Totaal" }[language] ?? "Total";
    return paymentOf(language, `${total}   84,50 €\n${line}`)?.amount?.value;
  };

  it.each([
    ["en", "Payment method: Visa ending 4242"],
    ["en", "Amount paid   84,50 €"],
    ["en", "Paid on 3 March 2027"],
    ["en", "Your card has been charged."],
    ["en", "Payment status: Paid"],
    ["en", "You have paid by card."],
    ["de", "Sie haben mit Kreditkarte gezahlt."],
    ["fr", "Vous avez réglé par carte bancaire."],
    ["de", "Zahlungsart: PayPal"],
    ["de", "Zahlung (PayPal) vom 03.03.2027   84,50 €"],
    ["fr", "Mode de paiement : Carte bancaire"],
    ["es", "Importe pagado   84,50 €"],
    ["it", "Bancomat   84,50 €"],
    ["nl", "iDEAL op 3 maart 2027   84,50 €\n\nDat betaal ik zelf wel."],
  ])("is paid, in %s, with %j", (language, line) => {
    expect(sumAfter(language, line)).toBeUndefined();
  });

  it.each([
    ["en", "Payment methods: Visa, Mastercard, PayPal"],
    ["en", "Payment method: card\nDue date: 2 April 2027"],
    ["en", "Pay with PayPal   84,50 €"],
    ["en", "Deposit paid by card on 1 March."],
    ["en", "Previous balance   84,50 €\nPayment received   84,50 €"],
    ["de", "Zahlung per PayPal oder Überweisung"],
    ["de", "Zahlung per PayPal an kasse@erle.example"],
    ["de", "Zahlungsart: PayPal\nZahlbar innerhalb von 14 Tagen"],
    ["es", "No pagado   84,50 €"],
    ["nl", "Betaal eenvoudig met iDEAL."],
  ])("is still to pay, in %s, with %j", (language, line) => {
    expect(sumAfter(language, line)).toBe("84.50");
  });
});
