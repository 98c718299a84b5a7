import { describe, expect, it } from "vitest";

import { readingOf, tasksOf } from "../../../test/import/readText";
import { listNameOfFile } from "./readImport";

describe("Todoist", () => {
  const file = (...rows) =>
    ["\ufeffTYPE,CONTENT,INDENT,DATE,DATE_LANG,TIMEZONE,PRIORITY,DEADLINE", ...rows].join("\r\n");

  it("gives notes and sub-tasks to the task above, and keeps what has no field", async () => {
    const tasks = await tasksOf(
      file(
        "meta,view_style=list",
        "section,Garden",
        "task,* Order **soil** from [the shop](https://example.org/soil) @errand,,,,,1,Feb 3",
        'note,"Two bags [[file {""file_name"":""plan.pdf"",""file_url"":""https://example.org/p""}]]"',
        ",,,,,",
        "task,Measure the bed,2,tomorrow,en",
        "task,Find the tape,3",
        "task,Mail jo@example.org @5pm,1",
      ),
    );
    expect(tasks).toMatchObject([
      {
        title: "Order soil from the shop",
        due: "2027-02-03",
        notes: "https://example.org/soil\n\nTwo bags\n\nplan.pdf https://example.org/p",
        steps: [{ title: "Measure the bed" }, { title: "Find the tape" }],
        extras: [
          { kind: "section", text: "Garden" },
          { kind: "tags", text: "errand" },
          { kind: "priority", text: "P1" },
          { kind: "step", text: "Measure the bed · 2027-01-08" },
        ],
      },
      { title: "Mail jo@example.org @5pm" },
    ]);
  });

  it.each([
    ["in 5 days,en", "2027-01-12", null],
    ["Jan 2,en", "2027-01-02", null],
    ["9 Mar 2024 14:00,en", "2024-03-09T14:00", null],
    ["jeden Montag um 9,de", "2027-01-11T09:00", { weekdays: [1] }],
    ["every! 3 days,en", "2027-01-07", { mode: "afterCompletion", interval: 3 }],
    ["every 4 weeks starting Jan 4,en", "2027-02-01", { interval: 4 }],
    ["every friday at 6pm,en,America/Denver", "2027-01-09T02:00", { weekdays: [6] }],
  ])("reads the date %s", async (cells, due, repeatRule) => {
    expect(await tasksOf(file(`task,Water,1,${cells}`))).toMatchObject([{ due, repeatRule }]);
  });

  it("keeps a date that it doesn't understand", async () => {
    expect(await tasksOf(file("task,Water,1,каждый день,ru"))).toMatchObject([
      { due: null, extras: [{ kind: "date", text: "каждый день" }] },
    ]);
  });
});

describe("TickTick", () => {
  const file = (...rows) =>
    [
      '"Date: 2027-01-06+0000"\n"Status: \n0 Normal\n2 Completed"',
      "Folder Name,List Name,Title,Status,Due Date,Timezone,Is All Day,Repeat,Content,taskId,parentId",
      ...rows,
    ].join("\n");

  it.each([
    ["2027-03-14T15:00:00+0000,Asia/Tokyo,true", "2027-03-15", null],
    ["2027-03-14T23:00:00+0000,,TRUE", "2027-03-15", null],
    ["2027-03-14T15:00:00+0000,Asia/Tokyo,false", "2027-03-14T16:00", null],
    [
      "2026-12-30T23:00:00+0000,,true,FREQ=MONTHLY;BYMONTHDAY=-1",
      "2026-12-31",
      { monthDays: [31] },
    ],
    [
      '2027-03-14T23:00:00+0000,,true,"ERULE:NAME=CUSTOM;BYDATE=20270101,20270315,20270402"',
      "2027-03-15",
      { dates: ["2027-03-15", "2027-04-02"] },
    ],
  ])("reads the date %s", async (cells, due, repeatRule) => {
    expect(await tasksOf(file(`,Home,Water,0,${cells}`))).toMatchObject([{ due, repeatRule }]);
  });

  it("makes steps of checklists and sub-tasks, and loses no open sub-task of a done task", async () => {
    const reading = await readingOf(
      file(
        ",Trip,Book taxi,2,,,,,,2,1",
        ',Trip,Pack,0,,,,,"Small case\n▫Passport\r▪Charger",1,',
        ",Trip,Given up,-1,,,,,,3,",
        ",Trip,Return the map,0,,,,,,4,3",
      ),
    );
    const steps = [
      { title: "Passport", isDone: false },
      { title: "Charger", isDone: true },
      { title: "Book taxi", isDone: true },
    ];
    expect(reading).toMatchObject({
      doneCount: 1,
      tasks: [
        { title: "Pack", list: "Trip", notes: "Small case", steps },
        { title: "Return the map" },
      ],
    });
  });
});

describe("a spreadsheet", () => {
  it.each([
    'Title,Due date,List,Notes\nPay rent,2026-03-25,Home,"Flat 2, back"',
    "Meine Aufgaben;;;\r\n;;;\r\nAUFGABE;Fällig am;Liste;Notizen\r\n;;;\r\nPay rent;25.03.26;Home;Flat 2, back\r\n",
    "notes\tdeadline\tname\tproject\rFlat 2, back\t25-Mar-26\tPay rent\tHome",
    'sep=,\nTask, Date, List, Notes, Done\nPay rent, 3/25/2026 0:00, Home, "Flat 2, back", no\nOld,,,,x',
    'Task,When,List,Notes\nPay rent,"Wednesday, March 25th, 2026",Home,"Flat 2, back"',
    "Task|Date|List|Notes\nPay rent|25. März 2026|Home|Flat 2, back",
    "Task;Date;List;Notes\nPay rent;46106;Home;Flat 2, back",
  ])("reads the same from %j", async (file) => {
    expect(await tasksOf(file)).toMatchObject([
      { title: "Pay rent", due: "2026-03-25", list: "Home", notes: "Flat 2, back", extras: [] },
    ]);
  });

  it("takes the order of day and month from the column, and else from the region or the user", async () => {
    const file = "Task,Date\nA,03/04/2027";
    expect((await tasksOf(`${file}\nB,03/25/2027`))[0].due).toBe("2027-03-04");
    expect((await tasksOf(file))[0].due).toBe("2027-04-03");
    expect((await tasksOf(file, { locale: "en-US" }))[0].due).toBe("2027-03-04");
    expect((await tasksOf(file, { isMonthFirst: true }))[0].due).toBe("2027-03-04");
    expect((await readingOf(file)).ambiguousDate).toBe("03/04/2027");
  });

  it("reads times and repeats, and keeps other columns and impossible dates", async () => {
    const file = "Task,Date,Time,Repeat,Who\nA,2027-02-01,2:30 PM,every 2 weeks,Jo\nB,31.04.2027";
    expect(await tasksOf(file)).toMatchObject([
      { due: "2027-02-01T14:30", repeatRule: { interval: 2 }, extras: [{ text: "Who: Jo" }] },
      { due: null, extras: [{ kind: "date", text: "31.04.2027" }] },
    ]);
  });

  it("leaves out what is done, and keeps any other status", async () => {
    expect(await tasksOf("Task,Status\nA,Waiting\n---,---\nB,No\nC,DONE")).toMatchObject([
      { title: "A", extras: [{ text: "Status: Waiting" }] },
      { title: "B", extras: [] },
    ]);
  });

  it("keeps the whole of a long title, and steps past the hundredth", async () => {
    const title = "word ".repeat(60).trim();
    const [task] = await tasksOf(`Title,Steps\n${title},"${"Step\n".repeat(100)}Last"`);
    expect([task.title.length, task.steps.length]).toEqual([79, 100]);
    expect(task.extras.map(({ text }) => text)).toEqual([title, "Last"]);
  });
});

it.each([
  [{ fault: "empty" }, " \n"],
  [{ fault: "unknown" }, "Name,Email\nJo,jo@example.org"],
  [{ fault: "unknown" }, "<html><title>Sign in</title></html>"],
  [{ fault: "notUtf8" }, Buffer.from("Titel\nMüll", "latin1")],
  [{ fault: "notUtf8" }, Buffer.from("Title\nBins", "utf16le")],
  [{ fault: "quote", line: 3 }, 'Title,Date\nA,\n"B,\nC,'],
  [{ fault: "tooMany" }, `Title${"\nA".repeat(20_001)}`],
  [{ fault: "tooLarge" }, new Uint8Array(20_000_001)],
])("refuses with %j", async (fault, file) => {
  expect(await readingOf(file)).toEqual(fault);
});

it("names a list after its file", () => {
  const names = ["bins-2027 (1).ics", "Home [6Xq2].csv", "2027.csv"];
  expect(names.map(listNameOfFile)).toEqual(["Bins", "Home", "2027"]);
});
