import assert from "node:assert/strict";
import { existsSync } from "node:fs";

import { NativeError } from "../host/bridge";
import { expoModule } from "../host/define";
import { pathOf } from "./fileUris";

const PAGE = { width: 1536, height: 2048 };
const PRINT = { margin: 150, letterWidth: 18, height: 36, pitch: 80 };

/** Lays a photo's words out as lines of plain print. Corners go clockwise from the top left. */
function printed(text: string, row: number, cutOff: number) {
  const [left, top] = [PRINT.margin, PRINT.margin + row * PRINT.pitch - cutOff];
  const [right, bottom] = [left + text.length * PRINT.letterWidth, top + PRINT.height];
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { text, corners };
}

export default expoModule("TextRecognition", ({ recognizer }) => ({
  async readLines(uri: string, [language]: string[]) {
    assert.match(String(language), /^[a-z]{2}$/, "Vision is matched by a bare language code");
    if (!existsSync(pathOf(uri))) throw new NativeError("ERR_UNREADABLE_IMAGE");
    const lines = await recognizer.recognize({ uri, ...PAGE }, String(language));
    // A cropped photo ends on a line that says which strip it shows.
    const [crop, top = 0, height] = /^CROP (\d+) (\d+)$/.exec(lines.at(-1)?.text ?? "") ?? [];
    const all = lines.map(({ text }, row) => printed(text, row, Number(top)));
    const isShown = ({ y }: { y: number }) => y >= 0 && y <= Number(height);
    return crop ? all.slice(0, -1).filter(({ corners }) => corners.every(isShown)) : all;
  },
}));
