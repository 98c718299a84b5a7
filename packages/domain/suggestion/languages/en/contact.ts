import type { ContactWords } from "../contactWords";

export const contact: ContactWords = {
  calling: `tel$, tel\\d, t:, telepho, phone, mobil, cell, call, ring$, dial$, contact, talk to,
    in touch, helpline, *hotline, enquir, inquir, question, billing, booking, reception,
    customer serv, customer care`,
  otherNumber: `*fax, *iban, account, acct, sort code, routing, ref$, refer, policy, order, invoice,
    meter, vat$, tax, company, charity, nhs, member, patient, case, claim, parcel, id$, number, no$,
    textphone, tty, relay`,
  otherPurpose: `emergenc, smell, 0800 111 999, leak, power cut, outage, burst, flood, out of hours,
    after hours, lost or stolen, fraud, ombuds, citizens advice, debt advice, stepchange, debtline,
    regulator, commissioner, privacy, data protection, dpo$, stop@, unsubscribe, noreply, no-reply`,
  notToVisit: `regist, apt$, flat$, po box, p.o. box, freepost, supply, deliver, property, site$,
    service address, premises`,
  street: "street, road, lane, avenue, drive, way$, square, parade, crescent, terrace",
};
