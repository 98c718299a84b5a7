import { blank } from "./tidyText";

const CLOCK = String.raw`\d\d?:\d\d(?: ?[AaPp][Mm])?`;
/** A clock with at most ticks, signal bars and a battery beside it. */
const CLOCK_LINE = new RegExp(
  String.raw`^(?:\W ?)?${CLOCK}[✓✔√]{0,2}(?: (?:LTE|Wi-?Fi|100%|[^\shuU–-]{1,3})){0,6}$`,
);
/** "Today 09:12" above a message, or "Read 09:14" below one. */
const STAMP_LINE = new RegExp(String.raw`^\p{Lu}[\p{L}'’]{2,11},? ${CLOCK}$`, "u");
const LAST_CLOCK = new RegExp(` ${CLOCK}[ ✓✔√]{0,4}$`);
const TICKED_CLOCK = new RegExp(`${CLOCK} ?[✓✔√]{1,2}$`);
const LONGEST_TICKED = "12:30 pm ✓✓".length;

const minutesOf = (line: string) => {
  const [, hours, minutes] = /(\d\d?):(\d\d)/.exec(line) ?? [];
  return Number(hours) * 60 + Number(minutes);
};

/** Appointments are at round times and tickets name their year; messages are sent at any minute. */
function isChat(lines: string[], hasStatusBar: boolean): boolean {
  const clocks = lines.filter((line) => CLOCK_LINE.test(line));
  const hasOddClock = clocks.some((clock) => minutesOf(clock) % 5 !== 0);
  if (lines.some((line) => TICKED_CLOCK.test(line.slice(-LONGEST_TICKED)))) return true;
  if (hasStatusBar) return hasOddClock || clocks.length > 1;
  return hasOddClock && clocks.length > 1 && !lines.some((line) => /\b20\d\d\b/.test(line));
}

/** A chat's screenshot without the clocks of its status bar and bubbles; nothing for other texts. */
export function blankChatClocks(text: string): string | undefined {
  if (!text.includes(":")) return;
  const lines = text.split("\n");
  const [top = ""] = lines;
  const shownAt = CLOCK_LINE.test(top) && lines.length > 2 ? minutesOf(top) : undefined;
  if (!isChat(lines, shownAt !== undefined)) return;

  // A bubble's clock can share a line with its text. It is then shortly before the status bar's.
  const isJustSent = (clock: string) => {
    const age = (shownAt ?? -1) - minutesOf(clock);
    return age >= 0 && age < 60 && minutesOf(clock) % 15 !== 0;
  };
  return lines
    .map((line, index) => {
      const endsMessage = index > 0 && CLOCK_LINE.test(lines[index + 1] ?? "");
      if (endsMessage && minutesOf(line) % 5 === 0) return line;
      const isStamp = STAMP_LINE.test(line) && (isJustSent(line) || index <= 2);
      if (isStamp || CLOCK_LINE.test(line)) return blank(line);
      return line.replace(LAST_CLOCK, (clock) =>
        TICKED_CLOCK.test(clock) || isJustSent(clock) ? blank(clock) : clock,
      );
    })
    .join("\n");
}
