import { paper } from "./paper";

type Letter = {
  tilt: number;
  color: string;
  sender: string;
  facts: [label: string, value: string][];
  body: string;
  footer: string;
};

const table = (rows: [string, string][]) =>
  `<table>${rows.map(([label, value]) => `<tr><td>${label}<td>${value}`).join("")}</table>`;

const onA4 = ({ tilt, color, sender, facts, body, footer }: Letter) =>
  paper(
    `position:relative;width:1330px;height:1880px;padding:90px 100px;rotate:${tilt}deg;font:23px/1.4 Print`,
    `<style>
      b, h1, h2 { font-family: PrintBold; font-weight: normal }
      h1 { font-size: 36px; margin: 44px 0 18px }
      h2 { font-size: 25px; margin: 22px 0 4px; color: ${color} }
      p, ul { margin: 0 0 14px }
      table { width: 100%; border-collapse: collapse }
      td + td { text-align: right }
      main td { padding: 6px 0; border-bottom: 1px solid #d6d3d1 }
      aside { margin: 22px 0; padding: 20px 26px; border: 2px solid ${color}; border-radius: 14px }
    </style>
    <div style="font:50px PrintBold;color:${color}">${sender}</div>
    <div style="display:grid;grid-template-columns:1fr 520px;margin-top:40px">
      <div>The Occupier<br>14 Example Street<br>Northbrook<br>NB4 7QT</div>
      ${table(facts)}
    </div>
    <main>${body}</main>
    <div style="position:absolute;inset:auto 100px 70px;font-size:18px">${footer}</div>`,
  );

/** Whole A4 pages, with the small print and the other dates that real post has. All is invented. */
export const FULL_LETTERS = {
  "energy-bill": onA4({
    tilt: -1.2,
    color: "#0f766e",
    sender: "Larkfield Energy",
    facts: [
      ["Account number", "6031 4482 17"],
      ["Bill date", "5 January 2027"],
      ["Bill period", "1 Oct to 31 Dec 2026"],
      ["Questions? Call", "0808 157 0388"],
    ],
    body: `<h1>Your electricity bill</h1>
      <p>This bill covers 92 days. It is based on the reading that you gave us on 30 December, so nothing in it is estimated.</p>
      ${table([
        ["Balance on your last bill", "£171.05"],
        ["Payment received on 22 October 2026, thank you", "-£171.05"],
        ["Electricity used: 742 kWh at 24.5p", "£181.79"],
        ["Standing charge: 92 days at 53p", "£48.76"],
        ["VAT at 5%", "£11.53"],
        ["<b>Your new balance</b>", "<b>£242.08</b>"],
      ])}
      <aside><b style="font-size:32px">Please pay £242.08 by 26 January 2027</b></aside>
      <h2>How to pay</h2>
      <p><b>By bank transfer.</b> Use sort code 00-41-27 and account number 55170934 (IBAN GB83 LARK 0041 2755 1709 34), and give 6031 4482 17 as the reference. Allow 3 working days.</p>
      <p><b>By card.</b> Pay at larkfield.example.com/pay, or ring our payment line on 0808 157 0389.</p>
      <h2>If something looks wrong</h2>
      <p>Queries about this bill must be raised within 7 days. We answer letters within 10 working days. If you are finding it hard to pay, talk to us early: we can spread the cost.</p>
      <h2>Could you pay less?</h2>
      <p>Our fixed tariff would save a home like yours about £61 a year, and you may join it until 15 January 2027. Your next meter reading is due on 31 March 2027.</p>`,
    footer:
      "Larkfield Energy Supply Ltd, Mill House, Northbrook NB1 2AA. Registered in England 00871240. Lines are open Monday to Friday 8am to 6pm and Saturday 9am to 1pm. Our offices are closed on 18 January. Power cut? Call 105.",
  }),
  "hospital-letter": onA4({
    tilt: 1.4,
    color: "#1d4ed8",
    sender: "Northbrook General Hospital",
    facts: [
      ["Date", "4 January 2027"],
      ["Hospital number", "N 204 7719"],
      ["Date of birth", "12 February 1958"],
      ["Booking office", "01632 960417"],
    ],
    body: `<h1>Your eye clinic appointment</h1>
      <p>Dear patient,</p>
      <p>We are sorry that your appointment on 19 January has been cancelled, because the clinic is closed for building work that week. Your new appointment is:</p>
      <aside><b>Tuesday 9 February 2027</b><br>Eye Clinic, Level 2, 40 Infirmary Road, Northbrook NB2 5HH<br><b>at 10:20am</b></aside>
      <p>The visit takes up to two hours. You may be given drops that blur your sight, so do not drive home.</p>
      <h2>Please bring</h2>
      <ul><li>this letter<li>a list of your medicines<li>your glasses or contact lenses</ul>
      <h2>If you cannot come</h2>
      <p>Ring the booking office on 01632 960417 at least 48 hours before, so that we can offer the time to someone else. It is open Monday to Friday from 8:30am to 4:30pm. If you miss two appointments, we will refer you back to your doctor.</p>
      <h2>Getting here</h2>
      <p>Buses 4 and 27 stop at the main entrance. The west car park is closed until 29 January, and parking elsewhere costs £2.40 for two hours. You may claim travel costs within 3 months of your visit. We will write to your doctor with the results within 14 days.</p>
      <p>Yours faithfully,<br>Outpatient bookings</p>`,
    footer:
      "Northbrook General Hospital, 40 Infirmary Road, Northbrook NB2 5HH. Fax 01632 960418. This letter is available in large print: write to bookings@northbrook.example.org. Leaflet reviewed March 2026, next review March 2028.",
  }),
};
