import { createContext } from "react";

import type { SharedValue } from "react-native-reanimated";

/** What a row's handle tells its list. */
export type Sorting = {
  touchedAt: SharedValue<number>;
  /** How far the finger has moved since it touched the handle. */
  travel: SharedValue<number>;
  lift(id: string): void;
  drop(wasReleased: boolean): void;
  offerMoves(id: string, name: string): void;
};

export const SortingContext = createContext<Sorting | null>(null);
