import { joinBytes } from "../bytes/joinBytes";
import { giveWay, isTurnOver } from "../time/giveWay";

const [CR, LF] = [13, 10];
const PIECE_BYTES = 16_000;

const isInsideCharacter = (byte = 0) => byte >> 6 === 0b10;

/** RFC 5545 lets a calendar's long line be folded between the bytes of one character. */
async function joinSplitCharacters(bytes: Uint8Array): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let start = 0;
  for (let at = bytes.indexOf(LF); at >= 0; at = bytes.indexOf(LF, at + 1)) {
    if (isTurnOver()) await giveWay();
    if (!isInsideCharacter(bytes[at + 2]) || Number(bytes[at + 1]) > 32) continue;
    pieces.push(bytes.subarray(start, bytes[at - 1] === CR ? at - 1 : at));
    start = at + 2;
  }
  return joinBytes([...pieces, bytes.subarray(start)]);
}

/** Some lines at a time, since a phone's `TextDecoder` is written in JavaScript. */
async function decode(bytes: Uint8Array): Promise<string | undefined> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const pieces: string[] = [];
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    await giveWay();
    end = bytes.indexOf(LF, start + PIECE_BYTES) + 1 || bytes.length;
    try {
      const lines = decoder.decode(bytes.subarray(start, end)).split(/\r\r\n|\r\n?/);
      pieces.push(lines.join("\n"));
    } catch {
      return;
    }
  }
  return pieces.join("");
}

/** A file's text, with one kind of line break. Nothing unless it is UTF-8. */
export const decodeText = async (bytes: Uint8Array): Promise<string | undefined> =>
  (await decode(bytes)) ?? decode(await joinSplitCharacters(bytes));
