import type { TestApp } from "./testApp";

/** The store has the purchase, and the app has heard of it. */
export async function unlockPro(app: TestApp): Promise<void> {
  app.ports.billing.grant();
  await app.runner.reconcile(["purchase"]);
}

export async function refundPro(app: TestApp): Promise<void> {
  app.ports.billing.refund();
  await app.runner.reconcile(["purchase"]);
}
