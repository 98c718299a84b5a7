import { expect, it } from "vitest";

import { PAINTER_IBAN, painterBill } from "../../../../test/letters";
import { addBill, addPage, launch, openTask, shoot } from "../../../../test/oneTaskSteps";
import { changePages, restorePages } from "../../commands/page/changePages";
import { replacePage } from "../page/addPages";

const OTHER_IBAN = "DE02120300000000202051";

async function launchWithBill(words) {
  const app = await launch({ locale: "de-DE" });
  const owner = { taskId: await addBill(app, words) };
  const paymentNow = async () => (await openTask(app)).payment;
  const keepPages = (count) =>
    app.write((tx) => changePages(tx, owner, (pages) => pages.slice(0, count)));
  return { app, owner, paymentNow, keepPages };
}

it("the Undo of a replacement by another bill brings the payment back", async () => {
  const { app, owner, paymentNow } = await launchWithBill(painterBill());
  const { pages, payment } = await openTask(app);
  const other = painterBill(OTHER_IBAN).replace("1.124,60", "310,00");
  const before = await replacePage(app, owner, pages[0].id, await shoot(app, other));
  await app.runner.settle();
  expect(await paymentNow()).toMatchObject({ amount: "310.00", iban: OTHER_IBAN });

  await app.write((tx) => restorePages(tx, owner, before));
  await app.runner.settle();
  expect(await paymentNow()).toEqual(payment);
});

it("a page that is removed takes its account along, until the Undo", async () => {
  const { app, owner, paymentNow, keepPages } = await launchWithBill(
    painterBill().replace(/IBAN.*\n/, ""),
  );
  await addPage(
    app,
    `Stadtwerke Steinach\nBitte überweisen Sie auf unser Konto.\nIBAN: ${OTHER_IBAN}`,
  );
  const before = await keepPages(1);
  expect(await paymentNow()).toMatchObject({ amount: "1124.60", iban: null });
  await app.write((tx) => restorePages(tx, owner, before));
  expect(await paymentNow()).toMatchObject({ amount: "1124.60", iban: OTHER_IBAN });
});

it("a bill that was added to a note by mistake leaves no payment behind", async () => {
  const { app, paymentNow, keepPages } = await launchWithBill("Oma anrufen");
  await addPage(app, painterBill());
  expect(await paymentNow()).toMatchObject({ iban: PAINTER_IBAN });
  await keepPages(1);
  expect(await paymentNow()).toBeNull();
});

it("a task that loses its only photo keeps its payment", async () => {
  const { paymentNow, keepPages } = await launchWithBill(painterBill());
  await keepPages(0);
  expect(await paymentNow()).toMatchObject({ amount: "1124.60", iban: PAINTER_IBAN });
});
