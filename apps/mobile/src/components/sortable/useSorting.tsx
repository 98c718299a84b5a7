import { useEffect, useMemo, useRef, useState } from "react";

import type { FlashListRef } from "@shopify/flash-list";
import { useSharedValue } from "react-native-reanimated";

import { buzzLift } from "../../device/haptics";
import { attempt } from "../../state/failures";
import { openSheet } from "../../state/sheets";
import { MoveSheet } from "./MoveSheet";
import type { Sorting } from "./sortingContext";
import { trackDrag } from "./trackDrag";

export type Sortable<Item> = {
  data: Item[];
  /** How many can move, with those that are not read yet. Rows after them stay where they are. */
  count: number;
  onMove(id: string, position: number): Promise<unknown>;
};

export function useSorting<Item extends { id: string }>(props: Sortable<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const touchedAt = useSharedValue(0);
  const travel = useSharedValue(0);
  const [lifted, setLifted] = useState<{ id: string; startTop: number; height: number }>();
  const [position, setPosition] = useState(0);
  const drag = useRef<ReturnType<typeof trackDrag> & { id: string }>(null);

  // A dropped row stays where it fell until the stored order arrives.
  const [dropped, setDropped] = useState<{ before: Item[]; after: Item[] }>();
  const items = dropped?.before === props.data ? dropped.after : props.data;
  const latest = useRef({ ...props, items });
  latest.current = { ...props, items };

  useEffect(() => () => drag.current?.stop(), []);

  const sorting = useMemo((): Sorting => {
    const positionOf = (id: string) => latest.current.items.findIndex((item) => item.id === id);

    async function move(id: string, to: number) {
      const from = positionOf(id);
      if (from === -1 || from === to) return;
      const after = [...latest.current.items];
      after.splice(to, 0, ...after.splice(from, 1));
      setDropped({ before: latest.current.data, after });
      if (!(await attempt(() => latest.current.onMove(id, to)))) setDropped(undefined);
    }

    return {
      touchedAt,
      travel,
      lift(id) {
        drag.current?.stop();
        drag.current = {
          id,
          ...trackDrag(
            () => list.current,
            positionOf(id),
            latest.current.count,
            travel,
            setPosition,
          ),
        };
        setPosition(positionOf(id));
        setLifted(drag.current);
        buzzLift();
      },
      drop(wasReleased) {
        const ended = drag.current;
        ended?.stop();
        setLifted(undefined);
        if (ended && wasReleased) move(ended.id, ended.position());
        // With a mouse, the end of a drag is also a click on the handle, which comes next.
        setTimeout(() => {
          if (drag.current === ended) drag.current = null;
        });
      },
      offerMoves(id, name) {
        if (drag.current) return;
        openSheet(
          <MoveSheet
            name={name}
            position={positionOf(id)}
            count={latest.current.count}
            onMove={(to) => move(id, to)}
          />,
        );
      },
    };
  }, [touchedAt, travel]);

  const from = lifted ? items.findIndex((item) => item.id === lifted.id) : -1;
  /** How far a row steps aside for the dragged one. */
  function shiftOf(index: number): number {
    if (!lifted || from === -1) return 0;
    if (index > from && index <= position) return -lifted.height;
    return index < from && index >= position ? lifted.height : 0;
  }

  return { list, items, sorting, shiftOf, liftedItem: items[from], liftedTop: lifted?.startTop };
}
