import type { SamplePhoto } from "../../dev/samples/samplePhotos";
import { FULL_LETTERS } from "./fullLetters";
import { paper } from "./paper";

const letter = (
  tilt: number,
  sender: string,
  color: string,
  date: string,
  subject: string,
  body: string[],
) =>
  paper(
    `width:1020px;height:1400px;padding:90px;rotate:${tilt}deg;font:36px/1.45 Print`,
    `<div style="font:54px PrintBold;color:${color}">${sender}</div>
    <p style="text-align:right">${date}</p>
    <p style="font:50px PrintBold;margin:70px 0 40px">${subject}</p>
    ${body.map((text) => `<p>${text}</p>`).join("")}`,
  );

const drawing = (wall: string, floor: string, shapes: string) =>
  `<svg viewBox="0 0 120 160"><path d="M0 0h120v160H0z" fill="${wall}"/><path d="M0 112h120v48H0z" fill="${floor}"/>${shapes}</svg>`;

const leaves = [-62, 62, -32, 32, 0]
  .map(
    (angle, index) =>
      `<ellipse cx="60" cy="64" rx="8" ry="28" fill="${index >> 1 === 1 ? "#2f7d4f" : "#3f9a62"}" transform="rotate(${angle} 60 94)"/>`,
  )
  .join("");

/** The senders and people in these are invented. */
export const SAMPLE_SCENES: Record<SamplePhoto, string> = {
  ...FULL_LETTERS,
  "rent-note": paper(
    "width:900px;height:860px;padding:230px 110px;rotate:-3deg;background:#fde98a;color:#1e2a5a;font:150px/1.25 Hand",
    "Pay rent by<br>3 March",
  ),
  "water-bill": letter(1.5, "Northbrook Water", "#0369a1", "4 January 2027", "Your water bill", [
    "Dear customer,",
    "This bill covers 1 October to 31 December 2026. Your household used 31 cubic metres of water in that time.",
    "Please pay £84.20 by 21 January.",
    "You can pay online, by bank transfer or at any post office. Please give your account number, 4471 2098.",
    "Next meter reading: 6 April",
  ]),
  "school-letter": letter(
    -2,
    "Elmfield Primary School",
    "#166534",
    "5 January 2027",
    "School trip to the science museum",
    [
      "Dear parents and carers,",
      "Year 4 will visit the science museum on Friday 12 February. The coach leaves at 8.45am, and children need a packed lunch.",
      "Please return the signed form by 15 January.",
      "Yours faithfully,<br>The school office",
    ],
  ),
  "dentist-card": paper(
    "width:1040px;padding:70px;rotate:2deg;border-radius:18px;font:50px/1.5 Print",
    `<div style="font:62px PrintBold;color:#0f766e;margin-bottom:40px">Zahnarztpraxis am Markt</div>Ihr nächster Termin:<br>Dienstag, 16.02.2027<br>14:30 Uhr`,
  ),
  "weekend-list": paper(
    "width:1000px;height:1200px;padding:110px 80px;rotate:-1.5deg;color:#1e2a5a;font:84px/1.9 Hand",
    "To do<br>- Buy paint<br>- Buy brushes<br>- Call the plumber Friday<br>- Return library books",
  ),
  plant: drawing("#d8e4dc", "#b08968", `${leaves}<path d="M41 90h38l-5 36H46z" fill="#c2623a"/>`),
  parcel: drawing(
    "#94a3b8",
    "#64748b",
    `<path d="M24 62h72v62H24z" fill="#c89b62"/><path d="M55 62h10v62H55z" fill="#e6c998"/><path d="M71 96h18v14H71z" fill="#fafaf9"/>`,
  ),
};
