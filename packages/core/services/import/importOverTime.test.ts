import { allDay } from "@packages/domain/due/due";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { describe, expect, it } from "vitest";

import { calendarFile } from "../../../../test/import/importFiles";
import { importFile, moveByCsv } from "../../../../test/import/importSteps";
import { goTo, launch, openTask } from "../../../../test/oneTaskSteps";
import { reopenTask } from "../../commands/task/completeTask";

it.each([
  [
    "rent.ics",
    calendarFile(
      "VEVENT",
      "UID:1 | DTSTART;VALUE=DATE:20261030 | RRULE:FREQ=MONTHLY | SUMMARY:Rent",
    ),
  ],
  ["rent.csv", "Title,Date\nRent,every month starting 30 January"],
])("a series on the 30th in %s returns to it after February", async (name, file) => {
  const app = await launch({ now: "2027-02-05T10:00" });
  await importFile(app, name, file);
  expect((await openTask(app)).due).toEqual(allDay("2027-02-28"));
  await app.tick();
  expect((await openTask(app)).due).toEqual(allDay("2027-03-30"));
});

describe("the same calendar again", () => {
  const WEEKLY = "UID:1 | DTSTART;VALUE=DATE:20270105 | RRULE:FREQ=WEEKLY | SUMMARY:Bins";
  const MOVED =
    "UID:1 | RECURRENCE-ID;VALUE=DATE:20270330 | DTSTART;VALUE=DATE:20270331 | SUMMARY:Bins";

  it.each(["2027-01-21", "2027-04-21"])(
    "adds nothing on %s, though a date was moved",
    async (day) => {
      const [app, file] = [await launch(), calendarFile("VEVENT", WEEKLY, MOVED)];
      await importFile(app, "bins.ics", file);
      goTo(app, day);
      expect((await importFile(app, "bins.ics", file)).taskIds).toEqual([]);
    },
  );

  it.each([
    ["moves a date", [WEEKLY, MOVED]],
    ["strikes a date", [`${WEEKLY} | EXDATE;VALUE=DATE:20270330`]],
    ["has another rhythm", [WEEKLY.replace("WEEKLY", "WEEKLY;INTERVAL=2")]],
  ])("is offered once it %s", async (_, events) => {
    const app = await launch();
    await importFile(app, "bins.ics", calendarFile("VEVENT", WEEKLY));
    goTo(app, "2027-01-21");
    const { taskIds } = await importFile(app, "bins.ics", calendarFile("VEVENT", ...events));
    expect(taskIds).toHaveLength(1);
  });

  it("adds nothing in another time zone", async () => {
    const app = await launch();
    const file = calendarFile("VEVENT", "UID:1 | DTSTART:20270205T100000Z | SUMMARY:Dentist");
    await importFile(app, "dentist.ics", file);
    app.ports.clock.setZone("America/New_York");
    expect((await importFile(app, "dentist.ics", file)).taskIds).toEqual([]);
  });
});

describe("an export", () => {
  it("leaves out synced events that have passed", async () => {
    const [app, other] = [await launch(), await launch()];
    app.addEvent("Meeting", "2027-01-08T10:00");
    await app.start("calendar");
    await app.addTask("Milk");
    goTo(app, "2027-02-01");
    await moveByCsv(app, other);
    expect(await other.inApp()).toEqual(["Milk"]);
  });

  it("leaves out a reduced amount, which would never run out", async () => {
    const [app, other] = [await launch(), await launch()];
    const sources = { amount: { boxes: [], discountEnds: "2027-01-19" } };
    const payment = { ...EMPTY_PAYMENT, amount: "35.00", reference: "PCN 1", sources };
    await app.addTask("Fine", "2027-01-19", { payment });
    await moveByCsv(app, other);
    expect((await openTask(other)).payment).toMatchObject({ amount: null, reference: "PCN 1" });
  });

  it("makes no second series of an older instance that was reopened", async () => {
    const [app, other] = [await launch(), await launch()];
    const repeatRule = { mode: "fixed", unit: "month", interval: 1 };
    const id = await app.addTask("Rent", "2027-01-08", { repeatRule });
    await app.tick();
    await app.tick();
    await app.write((tx) => reopenTask(tx, id));
    await moveByCsv(app, other);
    const open = await other.openTasks();
    expect(open).toHaveLength(2);
    expect(open.filter((task) => task.repeatRule)).toMatchObject([{ due: allDay("2027-03-08") }]);
  });
});
