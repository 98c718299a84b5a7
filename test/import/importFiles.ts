import { addDays } from "@packages/domain/time/wallTime";

/** Each item is an event or a to-do, with its lines parted by " | ". */
export const calendarFile = (kind: "VEVENT" | "VTODO", ...items: string[]): string =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    ...items.flatMap((item) => [`BEGIN:${kind}`, ...item.split(" | "), `END:${kind}`]),
    "END:VCALENDAR",
  ].join("\r\n");

const collections = (title: string, first: string, everyDays: number, length: number) =>
  Array.from({ length }, (_, index) => {
    const day = addDays(first, index * everyDays).replaceAll("-", "");
    return `UID:${title}-${day} | DTSTART;VALUE=DATE:${day} | SUMMARY:${title}`;
  });

/** Of its 107 dates, two are before 7 January 2027. */
export const BIN_CALENDAR = calendarFile(
  "VEVENT",
  ...collections("Recycling", "2027-01-12", 14, 26),
  ...collections("General waste", "2027-01-05", 14, 27),
  ...collections("Food waste", "2027-01-05", 7, 53),
  ...collections("Christmas trees", "2027-01-16", 1, 1),
);

const TODOIST_DATES = ["", "every day", "in 5 days", "every 1st", "every friday at 4pm"];
const MONTHS = ["Feb", "Mar", "Apr", "May", "Jun", "Jul"];

/** A file of each kind, with notes, and dates all over a year. */
export function largeFiles(count: number) {
  const rows = (rowOf: (title: string, date: string, index: number) => string) =>
    Array.from({ length: count }, (_, index) =>
      rowOf(`Ring the café about order ${index}`, addDays("2027-02-01", index % 365), index),
    );
  const notes = "Ask for the opening hours and a receipt";
  const inWords = (index: number) =>
    TODOIST_DATES[index % 11] ?? `${MONTHS[index % MONTHS.length]} ${1 + (index % 25)}`;

  return {
    "spreadsheet.csv": [
      "Task,Due date,List,Notes",
      ...rows((title, date, index) => `${title},${date},List ${index % 10},${notes}`),
    ].join("\n"),
    "todoist.csv": [
      "TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,DATE,DATE_LANG,TIMEZONE",
      ...rows(
        (title, _, index) => `task,${title} @phone,${notes},4,1,${inWords(index)},en,Europe/Berlin`,
      ),
    ].join("\n"),
    "ticktick.csv": [
      "Folder Name,List Name,Title,Content,Due Date,Repeat,Status,Timezone,Is All Day,taskId",
      ...rows((title, date, index) => {
        const repeat = index % 10 ? "" : "FREQ=WEEKLY";
        return `,Work,"${title}",${notes},${date}T14:00:00+0000,${repeat},0,Europe/London,false,${index}`;
      }),
    ].join("\n"),
    "calendar.ics": calendarFile(
      "VEVENT",
      ...rows(
        (title, date, index) =>
          `UID:${index} | DTSTAMP:20270101T000000Z | DTSTART;TZID=Europe/London:${date.replaceAll("-", "")}T140000 | SUMMARY:${title} | DESCRIPTION:${notes}`,
      ),
    ),
  };
}
