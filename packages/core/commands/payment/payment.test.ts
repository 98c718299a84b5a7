import { allDay } from "@packages/domain/due/due";
import { editedPayment } from "@packages/domain/payment/editedPayment";
import { instalmentsLeft } from "@packages/domain/payment/paymentOn";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { onDates } from "@packages/domain/repeat/repeatRule";
import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { selectTaskSummaries } from "../../queries/task/taskSummary";
import { findPayment } from "../../rows/payment/paymentRows";
import { findTask } from "../../rows/task/taskRows";
import { completeTask } from "../task/completeTask";
import { createTask } from "../task/createTasks";
import { editTask } from "../task/editTask";
import { catchUp, undoMoveInSeries } from "../task/moveInSeries";
import { setPayment } from "./paymentCommands";

const IBAN = "DE89370400440532013000";
const INSTALMENTS = [
  { date: "2026-12-15", amount: "101.00", reference: "Rate 1", sources: {} },
  { date: "2027-01-15", amount: "99.00", reference: "Rate 2", sources: {} },
];

async function monthlyBill(values) {
  const payment = values && { ...EMPTY_PAYMENT, ...values };
  const app = await launchTestApp();
  const repeatRule = { mode: "fixed", unit: "month", interval: 1 };
  const id = await app.write((tx) =>
    createTask(tx, { title: "Tax", due: allDay("2026-12-15"), repeatRule, payment }),
  );
  async function pay(taskId) {
    await app.write((tx) => completeTask(tx, taskId));
    return (await app.read((db) => findTask(db, taskId))).successorId;
  }
  return { ...app, id, pay, paymentOf: (taskId) => app.read((db) => findPayment(db, taskId)) };
}

it("a payment is given by hand, shown on the row and removed; a wrong IBAN changes nothing", async () => {
  const { write, read, id, paymentOf } = await monthlyBill(null);
  const typed = {
    ...EMPTY_PAYMENT,
    amount: "1.124,6",
    currency: "eur",
    iban: "de89 3704 0044 0532 0130 00",
  };
  await write((tx) => setPayment(tx, id, typed));
  await expect(write((tx) => setPayment(tx, id, { ...typed, iban: `${IBAN}1` }))).rejects.toThrow(
    "iban",
  );
  expect(await paymentOf(id)).toMatchObject({ iban: IBAN, reference: null });
  expect(await read(selectTaskSummaries)).toMatchObject([{ amount: "1124.60", currency: "EUR" }]);

  await write((tx) => setPayment(tx, id, null));
  expect(await read(selectTaskSummaries)).toMatchObject([{ amount: null }]);
});

it("rent is the same each month", async () => {
  const { id, pay, paymentOf } = await monthlyBill({ amount: "950", reference: "Flat 4" });
  expect(await paymentOf(await pay(id))).toMatchObject({ amount: "950.00", reference: "Flat 4" });
});

it("each instalment has its own amount and reference, or none", async () => {
  const plan = { iban: IBAN, ...INSTALMENTS[0], instalments: INSTALMENTS };
  const { write, id, pay, paymentOf } = await monthlyBill(plan);
  const before = await write((tx) => catchUp(tx, id));
  expect(await paymentOf(id)).toMatchObject({ amount: "99.00", reference: "Rate 2" });
  await write((tx) => undoMoveInSeries(tx, before));

  const second = await pay(id);
  const third = await pay(second);
  expect(await Promise.all([id, second, third].map(paymentOf))).toMatchObject([
    { iban: IBAN, amount: "101.00", reference: "Rate 1" },
    { iban: IBAN, amount: "99.00", reference: "Rate 2" },
    { iban: IBAN, amount: null, reference: null },
  ]);
});

it("a bill that is given another instalment's date gets its sum, and on any other day keeps its own", async () => {
  const { write, id, paymentOf } = await monthlyBill({
    ...INSTALMENTS[0],
    instalments: INSTALMENTS,
  });
  await write((tx) => editTask(tx, id, { repeatRule: null, due: allDay("2027-01-08") }));
  expect(await paymentOf(id)).toMatchObject({ amount: "101.00", reference: "Rate 1" });
  await write((tx) => editTask(tx, id, { due: allDay("2027-01-15") }));
  expect(await paymentOf(id)).toMatchObject({ amount: "99.00", reference: "Rate 2" });
});

it("a reference that all instalments share is corrected for all", async () => {
  const instalments = INSTALMENTS.map((each) => ({ ...each, reference: "CT 4O71" }));
  const { write, id, pay, paymentOf } = await monthlyBill({ ...instalments[0], instalments });
  const { payment } = editedPayment(await paymentOf(id), { reference: "CT 4071" });
  await write((tx) => setPayment(tx, id, payment));
  expect(await paymentOf(await pay(id))).toMatchObject({ amount: "99.00", reference: "CT 4071" });
});

it("an overdue bill that is made to repeat on its instalments keeps a corrected sum", async () => {
  const { write, id, pay, paymentOf } = await monthlyBill({
    amount: "111",
    instalments: INSTALMENTS,
  });
  const due = allDay("2027-01-07");
  await write((tx) => editTask(tx, id, { repeatRule: null, due }));
  const repeatRule = onDates(instalmentsLeft(await paymentOf(id)));
  await write((tx) => editTask(tx, id, { repeatRule }));
  expect(await paymentOf(id)).toMatchObject({ amount: "111.00" });
  const second = await paymentOf(await pay(id));
  expect(second).toMatchObject({ amount: "99.00" });
  expect(instalmentsLeft(second)).toEqual(["2027-01-15"]);
});
