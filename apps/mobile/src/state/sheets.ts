import { type ReactNode, createContext, use, useEffect } from "react";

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

const closeWhere = (isMeant: (sheet: OpenSheet, all: OpenSheet[]) => boolean) =>
  change((all) =>
    all.map((sheet) => (isMeant(sheet, all) ? { ...sheet, isClosing: true } : sheet)),
  );

/** Closes the sheet on top. */
export const closeSheet = () => closeWhere((sheet, all) => sheet === topSheet(all));

/** A handler for a choice that ends its sheet. */
export const closeAnd = (action: () => unknown) => () => {
  closeSheet();
  action();
};

export const closeSheetWithId = (id: number) => closeWhere((sheet) => sheet.id === id);

export const closeAllSheets = () => closeWhere(() => true);

export const SheetId = createContext(0);

/** The sheet that the calling component is in. */
export const useSheetId = () => use(SheetId);

const withUnsavedWork = new Set<number>();

/** While its form has unsaved work, a sheet stays up when a link or a notification opens a screen. */
export function useUnsavedSheet(hasUnsavedWork: boolean): void {
  const id = useSheetId();
  useEffect(() => {
    if (hasUnsavedWork) withUnsavedWork.add(id);
    return () => void withUnsavedWork.delete(id);
  }, [id, hasUnsavedWork]);
}

export const closeIdleSheets = () => closeWhere(({ id }) => !withUnsavedWork.has(id));

/** For the host, once a sheet has left the screen. */
export function forgetSheet(id: number): void {
  const gone = useSheets.getState().sheets.find((sheet) => sheet.id === id);
  change((sheets) => sheets.filter((sheet) => sheet !== gone));
  gone?.onClosed?.();
}

export function forgetAllSheets(): void {
  for (const { id } of useSheets.getState().sheets) forgetSheet(id);
}
