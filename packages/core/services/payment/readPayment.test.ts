import { editedPayment } from "@packages/domain/payment/editedPayment";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { expect, it } from "vitest";

import { exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { qrCode } from "../../../../test/fakeCodeReader";
import { PAINTER_IBAN, epcCode, painterBill } from "../../../../test/letters";
import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { driveSync } from "../../../../test/sync/syncingApp";
import { launchTestApp } from "../../../../test/testApp";
import { setPayment } from "../../commands/payment/paymentCommands";
import { createTask } from "../../commands/task/createTasks";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { storePhoto } from "../media/storePhoto";
import { addPages, replacePage } from "../page/addPages";
import { readPaymentOf } from "./readPayment";

const detailOf = (app, id) => app.read((db) => readTaskDetail(db, id));
const WITH_CODE = `${painterBill()}\n${qrCode(epcCode("1124.60", "RE 2027-0388"))}`;

it("a photo from 1.0.0 is read again, with its code, or without where the phone reads none", async () => {
  const app = await launchTestApp({ locale: "de-DE" });
  const photo = await storePhoto(app, await app.ports.photos.shoot(WITH_CODE));
  const ocrLines = [{ text: "Rechnunq", box: { x: 0, y: 0, width: 1, height: 0.1 } }];
  const attachments = [{ ...photo, kind: "photo", ocrLines, ocrText: "Rechnunq" }];
  const task = await detailOf(
    app,
    await app.write((tx) => createTask(tx, { title: "Maler", attachments })),
  );
  expect(await readPaymentOf(app, task)).toMatchObject({ reference: "RE 2027-0388" });

  app.ports.codeReader.read = () => Promise.reject(new Error("ML Kit is unavailable"));
  expect(await readPaymentOf(app, task)).toMatchObject({
    amount: "1124.60",
    iban: PAINTER_IBAN,
    reference: "2027-0388",
  });
});

it("a page that is added later fills in what the payment lacks, and changes nothing else", async () => {
  const app = await launchTestApp({ locale: "de-DE" });
  const payment = { ...EMPTY_PAYMENT, amount: "500.00", currency: "EUR" };
  const taskId = await app.write((tx) => createTask(tx, { title: "Maler", payment }));
  await addPages(app, { taskId }, [{ uri: await app.ports.photos.shoot(WITH_CODE) }]);
  await app.runner.settle();
  expect((await detailOf(app, taskId)).payment).toMatchObject({
    amount: "500.00",
    iban: PAINTER_IBAN,
    reference: "RE 2027-0388",
  });
});

it("a code that is read after Save beats the print and tells of it, but leaves what was typed", async () => {
  const app = await launchTestApp({ locale: "de-DE" });
  const addPage = async (taskId, words) => {
    app.ports.clock.advance(1000);
    await addPages(app, { taskId }, [{ uri: await app.ports.photos.shoot(words) }]);
    await app.runner.settle();
    return (await detailOf(app, taskId)).payment;
  };
  const taskId = await app.write((tx) => createTask(tx, { title: "Maler" }));
  const printed = await addPage(taskId, painterBill());
  const { payment } = editedPayment(printed, { reference: "Flur" });
  await app.write((tx) => setPayment(tx, taskId, payment));

  expect(await addPage(taskId, `Anlage\n${qrCode(epcCode("1142.60", "RE 1"))}`)).toMatchObject({
    amount: "1142.60",
    reference: "Flur",
    sources: { amount: { codePath: expect.any(String), printed: "1124.60" } },
  });
});

it("a bill that replaces another brings its own amount and reference", async () => {
  const app = await launchTestApp({ locale: "de-DE" });
  const shoot = async (words) => ({ uri: await app.ports.photos.shoot(words) });
  const taskId = await app.write((tx) => createTask(tx, { title: "Maler" }));
  await addPages(app, { taskId }, [await shoot(painterBill())]);
  await app.runner.settle();
  const { pages, payment } = await detailOf(app, taskId);
  expect(payment.amount).toBe("1124.60");

  const next = painterBill().replace("1.124,60", "310,00").replaceAll("0388", "0412");
  await replacePage(app, { taskId }, pages[0].id, await shoot(next));
  await app.runner.settle();
  expect((await detailOf(app, taskId)).payment).toMatchObject({
    amount: "310.00",
    iban: PAINTER_IBAN,
    reference: "2027-0412",
  });
});

it("a payment and steps reach a backup, and no link, calendar, widget or notification", async () => {
  const payment = {
    ...EMPTY_PAYMENT,
    amount: "731.95",
    payee: "Secret Ltd",
    iban: PAINTER_IBAN,
    reference: "Secret 1",
  };
  const content = {
    title: "Pay caterer",
    due: { date: "2027-01-07", time: "18:00" },
    payment,
    steps: [{ title: "Secret step" }],
  };
  const sharing = await launchSharingApp([content]);
  const app = driveSync(sharing);
  app.ports.permissions.set("notifications", "granted");
  await app.start("calendar", "reminders");
  await sharing.comeBack();

  const { notifier, widgets } = app.ports;
  for (const outside of [
    sharing.sent,
    app.system.items(),
    await notifier.pending(),
    widgets.state(),
  ]) {
    expect(JSON.stringify(outside)).toContain("Pay caterer");
    expect(JSON.stringify(outside)).not.toMatch(/731[.,]95|Secret |DE89/);
  }

  const other = await launchTestApp();
  await importBytes(other, await exportBytes(app));
  expect(await detailOf(other, sharing.ids[0])).toMatchObject(content);
});
