import { PRO_PRODUCT_ID } from "@packages/domain/pro/proProduct";

import { withTimeout } from "../../lib/withTimeout";
import { hasPro } from "../../queries/pro/proGate";
import { purchases } from "../../rows/pro/proTables";
import type { Tx } from "../../store/store";
import type { Core } from "../core";

const ANSWER_TIMEOUT_MS = 15_000;
// Buying and restoring wait for the person too, who may be typing a password.
const DIALOG_TIMEOUT_MS = 60_000;

async function recordPurchase({ db, now }: Tx, unlocked: boolean): Promise<void> {
  const answer = { unlocked, verifiedAt: now.instant };
  await db
    .insert(purchases)
    .values({ productId: PRO_PRODUCT_ID, ...answer })
    .onConflictDoUpdate({ target: purchases.productId, set: answer });
}

export const askPrice = ({ ports }: Core) =>
  withTimeout(ports.clock, ANSWER_TIMEOUT_MS, () => ports.billing.getProduct());

export const buyPro = ({ ports, store }: Core) =>
  withTimeout(ports.clock, DIALOG_TIMEOUT_MS, async () => {
    const outcome = await ports.billing.buy();
    if (outcome === "purchased") await store.write((tx) => recordPurchase(tx, true));
    return outcome;
  });

export const restorePro = ({ ports, store }: Core) =>
  withTimeout(ports.clock, DIALOG_TIMEOUT_MS, async () => {
    const answer = await ports.billing.restore();
    if (answer !== true) return answer || "notFound";
    await store.write((tx) => recordPurchase(tx, true));
    return "purchased";
  });

/**
 * Brings the stored purchase in line with the app store. If the store doesn't answer, nothing
 * changes.
 */
export const verifyPro = ({ ports, store }: Core) =>
  withTimeout(ports.clock, ANSWER_TIMEOUT_MS, async () => {
    // Read before asking the store. If Pro is bought meanwhile, the store's outdated "not owned"
    // equals this value, and is ignored.
    const hadPro = await store.read(hasPro);
    const isOwned = await ports.billing.isUnlocked();
    if (isOwned === "unavailable" || isOwned === hadPro) return;
    // Offline, both stores answer from a copy that may be empty, as on a newly set up phone.
    if (!isOwned && (await ports.billing.getProduct()) === "unavailable") return;
    await store.write((tx) => recordPurchase(tx, isOwned));
  });
