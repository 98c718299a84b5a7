import { useEffect } from "react";

import { SheetId, forgetAllSheets, topSheet, useSheets } from "../../state/sheets";
import { SlidingSheet } from "./SlidingSheet";

export function SheetHost() {
  const sheets = useSheets((state) => state.sheets);
  // After a crash the app starts again on Today, and a sheet may have been the cause.
  useEffect(() => forgetAllSheets, []);
  return sheets.map((sheet) => (
    <SheetId key={sheet.id} value={sheet.id}>
      <SlidingSheet sheet={sheet} isOnTop={sheet === topSheet(sheets)} />
    </SheetId>
  ));
}
