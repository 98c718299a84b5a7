export type RecordedMemo = { kind: "voiceMemo"; filePath: string; durationSec: number };
