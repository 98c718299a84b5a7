import { useEffect } from "react";

import { SlidingSheet } from "./SlidingSheet";
import { forgetAllSheets, topSheet, useSheets } from "./sheets";

export function SheetHost() {
  const sheets = useSheets((state) => state.sheets);
  // After a crash the app starts again on Today, and a sheet may have been the cause.
  useEffect(() => forgetAllSheets, []);
  return sheets.map((sheet) => (
    <SlidingSheet key={sheet.id} sheet={sheet} isOnTop={sheet === topSheet(sheets)} />
  ));
}
