import { coreFor } from "@apps/mobile/src/launch/coreFor";

import { devPorts } from "../devPorts";
import { Action, Actions, Choice, Section } from "../panel/controls";
import { devBilling, useStoreAccount } from "./devBilling";
import { STORE_BEHAVIOURS } from "./fakeBilling";

/** The button stays busy until the app has heard of it. */
async function atTheStore(change: () => void): Promise<void> {
  devBilling.behave("succeed");
  change();
  await (await coreFor(devPorts)).runner.reconcile(["purchase"]);
}

export function ProControls() {
  const { behaviour, purchase } = useStoreAccount();
  return (
    <Section title="App store">
      <Choice
        label="The store will"
        value={behaviour}
        options={STORE_BEHAVIOURS}
        onChange={devBilling.behave}
      />
      <Actions>
        <Action
          label={purchase === "pending" ? "Approve the purchase" : "Unlock Pro"}
          run={() => atTheStore(devBilling.grant)}
        />
        <Action label="Refund Pro" run={() => atTheStore(devBilling.refund)} />
      </Actions>
      <p>Purchase: {purchase}</p>
    </Section>
  );
}
