import type { ReactNode } from "react";

import { Keyboard } from "react-native";
import { create } from "zustand";

export type OpenSheet = { id: number; content: ReactNode; isClosing: boolean; onClosed?(): void };

export const useSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

const change = (update: (sheets: OpenSheet[]) => OpenSheet[]) =>
  useSheets.setState(({ sheets }) => ({ sheets: update(sheets) }));

export const topSheet = (sheets: OpenSheet[]) => sheets.findLast((sheet) => !sheet.isClosing);

export const useHasOpenSheet = () => useSheets(({ sheets }) => topSheet(sheets) !== undefined);

let lastId = 0;

/**
 * Slides a `Sheet` up, over any that is open. Its props stay as they were at this call, so it
 * keeps its own state or reads a live query. `onClosed` runs however it was closed.
 */
export function openSheet(content: ReactNode, onClosed?: () => void): void {
  Keyboard.dismiss();
  lastId += 1;
  change((sheets) => [...sheets, { id: lastId, content, isClosing: false, onClosed }]);
}

/** Closes the sheet on top. */
export function closeSheet(): void {
  change((sheets) =>
    sheets.map((sheet) => (sheet === topSheet(sheets) ? { ...sheet, isClosing: true } : sheet)),
  );
}

export const closeAllSheets = () =>
  change((sheets) => sheets.map((sheet) => ({ ...sheet, isClosing: true })));

/** For the host, once a sheet has left the screen. */
export function forgetSheet(id: number): void {
  const gone = useSheets.getState().sheets.find((sheet) => sheet.id === id);
  change((sheets) => sheets.filter((sheet) => sheet !== gone));
  gone?.onClosed?.();
}

export function forgetAllSheets(): void {
  for (const { id } of useSheets.getState().sheets) forgetSheet(id);
}
