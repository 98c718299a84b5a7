import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// The gap above a sheet, its handle and its title.
const SHEET_HEAD = 120;
const MIN_ROOM = 120;

/**
 * How high a part of a sheet that scrolls by itself may be, so that the `reserved` points of the
 * other parts stay in view. Scroll it with the gesture handler's `ScrollView`, or the sheet takes the drag.
 */
export function useSheetRoom(reserved: number): number {
  const { top, bottom } = useSafeAreaInsets();
  return Math.max(MIN_ROOM, useWindowDimensions().height - top - bottom - SHEET_HEAD - reserved);
}
