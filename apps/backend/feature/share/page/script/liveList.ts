import type { PublicItem, PublicView } from "@packages/domain/share/shareProtocol";

import type { Answer } from "./listClient";
import { type TickStorage, type VisitorTick, createVisitorTicks, newTickId } from "./visitorTicks";

export type ShownItem = PublicItem & { isUnsent: boolean };
export type Notice = "notYours" | "removed" | "refused";
export type LiveList = ReturnType<typeof createLiveList>;

/** The server's last view of the list, with this visitor's ticks laid over it. */
export function createLiveList(
  first: Pick<PublicView, "name" | "items">,
  storage: TickStorage,
  notify: (notice: Notice) => void,
) {
  const ticks = createVisitorTicks(storage);
  let view = first;

  const unsent = () => ticks.all().filter((tick) => !tick.isSent);
  const isDoneOnServer = (itemId: string) =>
    view.items.some(({ id, done }) => id === itemId && done);

  function items(): ShownItem[] {
    const wishes = new Map(unsent().map((tick) => [tick.itemId, tick.done]));
    return view.items.map((item) => ({
      ...item,
      done: wishes.get(item.id) ?? item.done,
      isUnsent: wishes.has(item.id),
    }));
  }

  return {
    hasAnswer: () => view !== first,
    name: () => view.name,
    items,
    unsent,

    /** Ticks an open item, or takes back this visitor's ticks on a done one. */
    toggle(itemId: string): void {
      const item = items().find(({ id }) => id === itemId);
      const isOnItem = (tick: VisitorTick) => tick.itemId === itemId && tick.done;
      if (!item) notify("removed");
      else if (!item.done)
        ticks.update((all) => [...all, { tickId: newTickId(), itemId, done: true, isSent: false }]);
      else if (!ticks.all().some(isOnItem)) notify("notYours");
      else
        ticks.update((all) =>
          all.map((tick) => (isOnItem(tick) ? { ...tick, done: false, isSent: false } : tick)),
        );
    },

    /** Takes in the server's answer to a look, or to the tick that was `sent`. */
    receive(answer: Extract<Answer, { kind: "view" | "refused" }>, sent?: VisitorTick): void {
      if (answer.kind === "view") view = answer.view;
      // The tick may have been taken back while it was on its way.
      const isAnswered = ({ tickId, done }: VisitorTick) =>
        tickId === sent?.tickId && done === sent.done;
      ticks.update((all) =>
        all
          .map((tick) => (isAnswered(tick) ? { ...tick, isSent: true } : tick))
          .filter(({ itemId, done, isSent }) => !isSent || (done && isDoneOnServer(itemId))),
      );
      if (answer.kind === "refused")
        notify(answer.error === "unknown_item" ? "removed" : "refused");
      else if (sent && !sent.done && isDoneOnServer(sent.itemId)) notify("notYours");
    },
  };
}
