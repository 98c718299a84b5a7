// Invented letters, for tests on every level.

export const PAINTER_IBAN = "DE89370400440532013000";

export const painterBill = (iban = "DE89 3704 0044 0532 0130 00") => `Malerbetrieb Grünwald GmbH
Leimweg 7, 73990 Steinach
Tel. 089 99998 271
Fax 089 99998 279

Frau Erika Beispiel
Hopfengasse 9
73992 Unterried

Rechnung Nr. 2027-0388
Rechnungsdatum: 05.01.2027

Sehr geehrte Frau Beispiel,
für das Streichen von Flur und Küche am 15.12.2026 berechnen wir Ihnen wie vereinbart:
Rechnungsbetrag: 1.124,60 €
Bitte überweisen Sie den Betrag bis zum 26.01.2027 auf unser Konto.
IBAN: ${iban}
Verwendungszweck: 2027-0388
Mit freundlichen Grüßen`;

export const epcCode = (amount: string, reference: string, iban = PAINTER_IBAN) =>
  `BCD\n002\n1\nSCT\n\nMalerbetrieb Grünwald GmbH\n${iban}\nEUR${amount}\n\n\n${reference}`;

export const HOSPITAL_LETTER = `Northbrook General Hospital
40 Infirmary Road, Northbrook NB2 5HH
Fax: 01632 960418
Hospital number: 0204 771 9033
Booking office: 01632 960417
www.northbrook.example.org

Mr Sam Example
14 Example Street
Northbrook NB4 7QT

Dear Mr Example,
Your eye clinic appointment is on Tuesday 9 February 2027 at 8:15am.
Please bring:
• this letter
• a list of your medicines
• your glasses or contact lenses
If your sight gets worse before then, ring the emergency line on 01632 960999.
For large print, write to bookings@northbrook.example.org.
Yours sincerely,
Outpatient bookings`;

export const TAX_BILL = `Northbrook Council
1 Market Square, Northbrook NB1 1AA

Council tax bill
Date of issue: 4 January 2027

Dear Mr Example,
Please pay these instalments by bank transfer:
First instalment due 15 January 2027: £101.00
Second instalment due 15 February 2027: £99.00
Third instalment due 15 March 2027: £98.00
Yours sincerely`;

export const NEWSLETTER = `Oakfield Primary School
6 January 2027

Dear parents,

Farm trip
Year 2 will go to Hollow Farm by coach on Tuesday 9 February.

Lost property
There are many hats in the hall that nobody has asked for.

Book fair
The fair opens on 1 March, and every sale helps our library.`;

export const REDUCED_FINE = `Northbrook Council
1 Market Square, Northbrook NB1 1AA

Penalty charge notice
Date of issue: 4 January 2027

Dear Mr Example,
The charge is £70.00. It is reduced to £35.00 if paid within 14 days.
Yours sincerely`;
