import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { describe, expect, it } from "vitest";

import { qrCode } from "../../../../test/fakeCodeReader";
import { PAINTER_IBAN, epcCode, painterBill } from "../../../../test/letters";
import {
  addBill,
  addPage,
  launch,
  openTask,
  removePage,
  shoot,
} from "../../../../test/oneTaskSteps";
import { restorePages } from "../../commands/page/changePages";
import { replacePage } from "../page/addPages";

const OTHER_IBAN = "DE02120300000000202051";
const PAINTER = { amount: "1124.60", iban: PAINTER_IBAN, reference: "2027-0388" };
const OTHER_BILL = painterBill(OTHER_IBAN).replace("1.124,60", "310,00");
const WITHOUT_ACCOUNT = painterBill().replace(/IBAN.*\n/, "");
const OTHER_ACCOUNT = `Stadtwerke Steinach\nBitte überweisen Sie auf unser Konto.\nIBAN: ${OTHER_IBAN}`;

async function launchWithBill(words) {
  const app = await launch({ locale: "de-DE" });
  const owner = { taskId: await addBill(app, words) };
  const paymentNow = async () => (await openTask(app)).payment;
  const remove = (index) => removePage(app, index);
  async function replace(index, words) {
    app.ports.clock.advance(60_000);
    const { pages } = await openTask(app);
    const before = await replacePage(app, owner, pages[index].id, await shoot(app, words));
    await app.runner.settle();
    return before;
  }
  return { app, owner, paymentNow, remove, replace };
}

it("a photo leaves a payment that has only its payee, as from a template", async () => {
  const app = await launch();
  const payment = { ...EMPTY_PAYMENT, payee: "Quill" };
  await app.addTask("Tax", null, { payment });
  await addPage(app, "Thank you");
  expect((await openTask(app)).payment).toEqual(payment);
});

describe("a page that is replaced", () => {
  it("by another bill gives that one's payment, until the Undo", async () => {
    const { app, owner, paymentNow, replace } = await launchWithBill(painterBill());
    const payment = await paymentNow();
    const before = await replace(0, OTHER_BILL);
    expect(await paymentNow()).toMatchObject({ amount: "310.00", iban: OTHER_IBAN });

    await app.write((tx) => restorePages(tx, owner, before));
    await app.runner.settle();
    expect(await paymentNow()).toEqual(payment);
  });

  it("by a photo that misses the account keeps it, until another bill comes", async () => {
    const { app, paymentNow, replace } = await launchWithBill(painterBill());
    await replace(0, WITHOUT_ACCOUNT);
    await addPage(app, "Danke");
    expect(await paymentNow()).toMatchObject(PAINTER);
    await replace(0, WITHOUT_ACCOUNT.replace("1.124,60", "310,00"));
    expect(await paymentNow()).toMatchObject({ amount: "310.00", iban: null });
  });

  it("takes a stranger's account along", async () => {
    const { app, paymentNow, replace } = await launchWithBill(WITHOUT_ACCOUNT);
    await addPage(app, OTHER_ACCOUNT);
    await replace(1, "Allgemeine Geschäftsbedingungen");
    expect(await paymentNow()).toMatchObject({ ...PAINTER, iban: null });
  });
});

describe("a page that is removed", () => {
  it("takes its account along, until the Undo", async () => {
    const { app, owner, paymentNow, remove } = await launchWithBill(WITHOUT_ACCOUNT);
    await addPage(app, OTHER_ACCOUNT);
    const before = await remove(1);
    expect(await paymentNow()).toMatchObject({ ...PAINTER, iban: null });
    await app.write((tx) => restorePages(tx, owner, before));
    expect(await paymentNow()).toMatchObject({ ...PAINTER, iban: OTHER_IBAN });
  });

  it("gives back what its payment code had overruled", async () => {
    const { app, paymentNow, remove } = await launchWithBill(painterBill());
    const payment = await paymentNow();
    await addPage(app, `Zahlschein\n${qrCode(epcCode("310.00", "KD 555", OTHER_IBAN))}`);
    expect(await paymentNow()).toMatchObject({ amount: "310.00", iban: OTHER_IBAN });
    await remove(1);
    expect(await paymentNow()).toEqual(payment);
  });

  it("leaves what another page says too", async () => {
    const { app, paymentNow, remove } = await launchWithBill(painterBill());
    await addPage(app, painterBill());
    await remove(0);
    expect(await paymentNow()).toMatchObject(PAINTER);
  });

  it("leaves no payment on a note", async () => {
    const { app, paymentNow, remove } = await launchWithBill("Oma anrufen");
    await addPage(app, painterBill());
    expect(await paymentNow()).toMatchObject(PAINTER);
    await remove(1);
    expect(await paymentNow()).toBeNull();
  });

  it("leaves the payment if it was the only one, also when a receipt is added later", async () => {
    const { app, paymentNow, remove } = await launchWithBill(painterBill());
    await remove(0);
    await addPage(app, "Danke");
    expect(await paymentNow()).toMatchObject(PAINTER);
  });
});
