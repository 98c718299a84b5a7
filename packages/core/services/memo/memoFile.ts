import type { RecordedMemo } from "@packages/domain/memo/recordedMemo";
import type { Sound } from "@packages/domain/memo/sound";
import {
  BYTES_PER_SECOND,
  HEADER_BYTES,
  createWavEncoder,
  wavHeader,
} from "@packages/domain/memo/wav";
import type { Files } from "@packages/platform/files";

export const MEMO_MAX_SEC = 5 * 60;
const MEMO_MIN_SEC = 0.5;

/** Writes sound as it comes. The header follows each piece, so the file plays whenever the app dies. */
export async function openMemoFile(files: Files, filePath: string) {
  const writer = await files.openWriter(filePath);
  const encode = createWavEncoder();
  let length = 0;
  let writing = Promise.resolve();

  return {
    seconds: () => length / BYTES_PER_SECOND,
    /** Once a write has failed, nothing more is written. */
    append(sound: Sound): Promise<void> {
      const start = length;
      const bytes = encode(sound).subarray(0, MEMO_MAX_SEC * BYTES_PER_SECOND - start);
      length += bytes.length;
      writing = writing.then(async () => {
        await writer.write(bytes, HEADER_BYTES + start);
        await writer.write(wavHeader(start + bytes.length), 0);
      });
      return writing;
    },
    close: () => writing.then(writer.close, writer.close),
  };
}

/** Null when the file holds too little to be a memo. */
export async function memoInFile(files: Files, filePath: string): Promise<RecordedMemo | null> {
  const seconds = (((await files.sizeOf(filePath)) ?? 0) - HEADER_BYTES) / BYTES_PER_SECOND;
  return seconds < MEMO_MIN_SEC
    ? null
    : { kind: "voiceMemo", filePath, durationSec: Math.round(seconds) };
}
