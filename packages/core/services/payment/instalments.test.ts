import { allDay } from "@packages/domain/due/due";
import { editedPayment } from "@packages/domain/payment/editedPayment";
import { describe, expect, it } from "vitest";

import { exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { qrCode } from "../../../../test/fakeCodeReader";
import { moveByCsv } from "../../../../test/import/importSteps";
import { TAX_BILL, epcCode } from "../../../../test/letters";
import {
  addBill,
  addPage,
  goTo,
  launch,
  openTask,
  payAll,
  remindOfAllInstalments,
  replaceFirstPage,
} from "../../../../test/oneTaskSteps";
import { reinstall } from "../../../../test/sync/syncingApp";
import { setPayment } from "../../commands/payment/paymentCommands";
import { skipOccurrence } from "../../commands/task/moveInSeries";
import { postponeTask } from "../../commands/task/postponeTasks";
import { findDateOffer } from "../../queries/reading/readingQueries";

const EQUAL_SUMS = TAX_BILL.replace(/£\d+\.00/g, "£99.00");

async function launchWithPlan(words = TAX_BILL) {
  const app = await launch();
  const id = await addBill(app, words);
  await remindOfAllInstalments(app);
  return { app, id };
}

describe("reminding of all instalments", () => {
  it("doesn't ask twice for one that was moved to an earlier day", async () => {
    const app = await launch();
    await addBill(app, EQUAL_SUMS);
    await app.editTask("Bill", { due: allDay("2027-02-15") });
    await app.editTask("Bill", { due: allDay("2027-02-12") });
    await remindOfAllInstalments(app);
    expect(await payAll(app)).toEqual(["2027-02-12 99.00", "2027-03-15 99.00"]);
  });

  it.each(["2027-02-15", "2027-02-16"])(
    "loses none after postponing the first to %s",
    async (day) => {
      const app = await launch();
      const id = await addBill(app, EQUAL_SUMS);
      await app.write((tx) => postponeTask(tx, id, allDay(day)));
      await remindOfAllInstalments(app);
      expect(await payAll(app)).toEqual([`${day} 99.00`, "2027-02-15 99.00", "2027-03-15 99.00"]);
    },
  );
});

it("a sharper photo leaves a postponed instalment its sum", async () => {
  const { app, id } = await launchWithPlan();
  await app.write((tx) => postponeTask(tx, id, allDay("2027-01-22")));
  goTo(app, "2027-01-18T10:00");
  await replaceFirstPage(app, TAX_BILL);
  expect(await payAll(app)).toEqual(["2027-01-22 101.00", "2027-02-15 99.00", "2027-03-15 98.00"]);
});

it.each([
  ["Please pay £298.00 in full by 10 January 2027, or in instalments:", []],
  ["Please pay £290.00 by 10 January 2027.\n\nAlternatively, you can pay in instalments.\n", []],
  [
    "Please pay £298.00 in full by 20 January 2027, or in instalments:",
    ["101.00", "99.00", "98.00"],
  ],
  [
    "You can pay these instalments online:\nInstalment due 10 January 2027: £298.00",
    ["298.00", "101.00", "99.00", "98.00"],
  ],
])("paying it all is not one of the instalments: %j", async (words, sums) => {
  const app = await launch();
  await addBill(app, TAX_BILL.replace("Please pay these instalments by bank transfer:", words));
  expect((await openTask(app)).payment.instalments.map(({ amount }) => amount)).toEqual(sums);
});

it.each(["200.00", "100.00"])(
  "a last payment of %s is the balance, and not all of it",
  async (sum) => {
    const app = await launch();
    const words = `You may pay in instalments:
First instalment due 15 January 2027: £50.00
Second instalment due 15 February 2027: £50.00
Balance due 15 March 2027: £${sum}`;
    await addBill(app, TAX_BILL.replace(/Please pay these.*98\.00/s, words));
    await remindOfAllInstalments(app);
    expect((await payAll(app)).at(-1)).toBe(`2027-03-15 ${sum}`);
  },
);

it("a revised plan brings its own sums", async () => {
  const { app } = await launchWithPlan();
  await replaceFirstPage(app, TAX_BILL.replace("99.00", "80.00").replace("98.00", "70.00"));
  expect(await payAll(app)).toEqual(["2027-01-15 101.00", "2027-02-15 80.00", "2027-03-15 70.00"]);
});

it("a corrected sum comes back with its instalment", async () => {
  const app = await launch();
  const id = await addBill(app, TAX_BILL);
  const { payment } = editedPayment((await openTask(app)).payment, { amount: "107" });
  await app.write((tx) => setPayment(tx, id, payment));
  await app.editTask("Bill", { due: allDay("2027-02-15") });
  await app.editTask("Bill", { due: allDay("2027-01-15") });
  expect((await openTask(app)).payment.amount).toBe("107.00");
});

it.each([
  ["298.00", ""],
  ["298.00", "48211937"],
  ["101.00", "48211937"],
])(
  "a code for %s with the reference %j changes no other instalment's sum",
  async (sum, reference) => {
    const code = qrCode(epcCode(sum, reference));
    const words = `${TAX_BILL.replaceAll("£", "€")}\nPayment reference: 48211937\n${code}`;
    const { app } = await launchWithPlan(words);
    for (const [day, amount] of [
      ["01-10", "101.00"],
      ["02-10", "99.00"],
      ["03-20", "98.00"],
    ]) {
      goTo(app, `2027-${day}T10:00`);
      await addPage(app, `Thank you\n${code}`);
      expect((await openTask(app)).payment.amount).toBe(amount);
      await app.tick();
    }
  },
);

describe("a reference that the plan lacked reaches the next instalment", () => {
  it("when it is typed", async () => {
    const { app, id } = await launchWithPlan();
    const { payment } = editedPayment((await openTask(app)).payment, { reference: "CT 4071 22" });
    await app.write((tx) => setPayment(tx, id, payment));
    await app.tick();
    expect((await openTask(app)).payment.reference).toBe("CT 4071 22");
  });

  it("when it is on an added page", async () => {
    const { app } = await launchWithPlan();
    await addPage(
      app,
      "How to pay\nSort code: 20-00-00\nAccount number: 55779911\nPayment reference: 48211937",
    );
    await app.tick();
    expect((await openTask(app)).payment.reference).toBe("48211937");
  });
});

it("a receipt that is added to the second instalment doesn't offer the first one's date", async () => {
  const { app } = await launchWithPlan();
  await app.tick();
  await addPage(app, "Thank you");
  expect(await app.read(findDateOffer)).toBeNull();
});

it("a CSV gives no instalment the sum of another", async () => {
  const [{ app }, other] = [
    await launchWithPlan(`${TAX_BILL}\nPayment reference: 48211937`),
    await launch(),
  ];
  await moveByCsv(app, other);
  expect((await openTask(other)).payment.reference).toBe("48211937");
  expect(await payAll(other)).toEqual(["2027-01-15 null", "2027-02-15 null", "2027-03-15 null"]);
});

describe.each(["calendar", "reminders"])("a restored plan that catches up with the %s", (kind) => {
  it("has the sum of its date after a skip", async () => {
    const { app } = await launchWithPlan();
    await app.start(kind);
    const backup = await exportBytes(app);
    await app.tick();
    app.ports.clock.advance(60_000);
    const { id } = await openTask(app);
    await app.write((tx) => skipOccurrence(tx, id));
    await app.runner.settle();

    await importBytes(app, backup);
    await app.start(kind);
    expect(await payAll(app)).toEqual(["2027-03-15 98.00"]);
  });

  it("has it on a new phone, after the done items were cleared", async () => {
    const fourth = "Fourth instalment due 15 April 2027: £97.00\nYours";
    const { app: former } = await launchWithPlan(TAX_BILL.replace("Yours", fourth));
    await former.start(kind);
    const backup = await exportBytes(former);
    for (const month of [1, 2, 3]) {
      goTo(former, `2027-0${month}-15T10:00`);
      await former.runner.settle();
      await former.tick();
    }
    for (const item of former.system.items().slice(0, -1)) former.system.remove(item.id);

    const app = await reinstall(former);
    await importBytes(app, backup);
    await app.start(kind);
    await app.sync();
    expect(await payAll(app)).toEqual(["2027-04-15 97.00"]);
  });
});
