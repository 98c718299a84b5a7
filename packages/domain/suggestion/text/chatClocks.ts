import { blank } from "./tidyText";

const CLOCK = String.raw`\d\d?:\d\d(?: ?[AaPp][Mm])?`;
/** A clock with at most ticks, signal bars and a battery beside it. */
const CLOCK_LINE = new RegExp(
  String.raw`^${CLOCK}(?: ?(?:[✓✔√/%]+|LTE|[345]G|Wi-?Fi)| [^\shu–-]{1,2}| \d{1,3}){0,6}$`,
);
/** "Today 09:12" above a message, or "Read 09:14" below one. */
const STAMP_LINE = new RegExp(String.raw`^[\p{L}'’]{2,12},? ${CLOCK}$`, "u");
const LAST_CLOCK = new RegExp(` ${CLOCK}[ ✓✔√]{0,4}$`);
const TICKED_CLOCK = new RegExp(`${CLOCK} ?[✓✔√]{1,2}$`);

const minutesOf = (line: string) => {
  const [, hours, minutes] = /(\d\d?):(\d\d)/.exec(line) ?? [];
  return Number(hours) * 60 + Number(minutes);
};

/** A chat's screenshot without the clocks of its status bar and bubbles; nothing for other texts. */
export function blankChatClocks(text: string): string | undefined {
  const lines = text.split("\n");
  const [top = ""] = lines;
  const hasStatusBar = CLOCK_LINE.test(top) && lines.length > 2;
  const clocks = lines.filter((line) => CLOCK_LINE.test(line));
  if (!hasStatusBar && clocks.length < 2 && !lines.some((line) => TICKED_CLOCK.test(line))) return;

  // A bubble's clock can share a line with its text. It is then shortly before the status bar's.
  const isJustSent = (clock: string) => {
    const age = minutesOf(top) - minutesOf(clock);
    return hasStatusBar && age >= 0 && age < 60 && minutesOf(clock) % 15 !== 0;
  };
  return lines
    .map((line, index) => {
      const isStamp = STAMP_LINE.test(line) && (isJustSent(line) || (hasStatusBar && index <= 3));
      if (isStamp || CLOCK_LINE.test(line)) return blank(line);
      return line.replace(LAST_CLOCK, (clock) =>
        TICKED_CLOCK.test(clock) || isJustSent(clock) ? blank(clock) : clock,
      );
    })
    .join("\n");
}
