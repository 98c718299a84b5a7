import { useEffect } from "react";

import { forgetAllSheets, topSheet, useSheets } from "../../state/sheets";
import { SlidingSheet } from "./SlidingSheet";

export function SheetHost() {
  const sheets = useSheets((state) => state.sheets);
  // After a crash the app starts again on Today, and a sheet may have been the cause.
  useEffect(() => forgetAllSheets, []);
  return sheets.map((sheet) => (
    <SlidingSheet key={sheet.id} sheet={sheet} isOnTop={sheet === topSheet(sheets)} />
  ));
}
