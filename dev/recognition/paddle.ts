import type { Outline } from "@packages/domain/attachment/lineOutline";
import { type Size, shrunkTo } from "@packages/domain/attachment/photoSize";
import * as ort from "onnxruntime-web/wasm";
import { DetectionService, Image, type OrtModule, RecognitionService } from "paddleocr";

import { ENGINE_PATH, PADDLE_FILES } from "./engineFiles";
import type { Reading } from "./lineReading";
import { loadOnce } from "./loadOnce";
import { drawnAt, evenlyLit } from "./pixels";

// Handwriting is found best in a small picture, where a letter's small print runs together.
const NOTE_SIDE = 800;
const LETTER_SIDE = 1536;
const LETTER_LINES = 15;
// The detector takes sides that are multiples of this.
const DETECTION_STEP = 32;

const runtime = ort as unknown as OrtModule;

async function download(name: string): Promise<Response> {
  const response = await fetch(`${ENGINE_PATH}/${name}`);
  if (!response.ok) throw new Error(`${name} did not load`);
  return response;
}

const openModel = async (name: string) =>
  runtime.InferenceSession.create(await (await download(name)).arrayBuffer());

const openDetector = async () =>
  // Looser than the defaults, which lose handwriting and cut off its loops.
  new DetectionService(runtime, await openModel(PADDLE_FILES.detector), {
    boxScoreThreshold: 0.4,
    unclipRatio: 1.8,
    maxSideLength: LETTER_SIDE,
  });

async function openReader() {
  const alphabet = await (await download(PADDLE_FILES.alphabet)).text();
  return new RecognitionService(runtime, await openModel(PADDLE_FILES.reader), {
    charactersDictionary: [...alphabet.split("\n"), " "],
  });
}

type Paddle = { detector: DetectionService; reader: RecognitionService };

export const loadPaddle = loadOnce<void, Paddle>(async () => ({
  detector: await openDetector(),
  reader: await openReader(),
}));

const asImage = ({ width, height, data }: ImageData) =>
  new Image(width, height, 4, new Uint8Array(data.buffer));

async function findLinesAt(photo: ImageBitmap, { width, height }: Size): Promise<Outline[]> {
  const stepped = (side: number) => Math.ceil(side / DETECTION_STEP) * DETECTION_STEP;
  const size = { width: stepped(width), height: stepped(height) };
  const { detector } = await loadPaddle();
  const boxes = await detector.run(asImage(evenlyLit(drawnAt(photo, size))));
  return boxes.map(
    ({ points }) =>
      points?.map(({ x, y }) => ({
        x: (x * photo.width) / size.width,
        y: (y * photo.height) / size.height,
      })) as Outline,
  );
}

/** Where the photo has text. Each outline starts at the photo's top left, not yet at the text's. */
export async function findLines(photo: ImageBitmap): Promise<Outline[]> {
  const found = await findLinesAt(photo, shrunkTo(photo, NOTE_SIDE));
  if (found.length < LETTER_LINES) return found;
  const scale = LETTER_SIDE / Math.max(photo.width, photo.height);
  return findLinesAt(photo, { width: photo.width * scale, height: photo.height * scale });
}

export async function readWithPaddle(line: ImageData): Promise<Reading> {
  const whole = { x: 0, y: 0, width: line.width, height: line.height };
  const { reader } = await loadPaddle();
  const [read] = await reader.run(asImage(line), [whole]);
  // The model also knows Chinese, whose wide punctuation it mixes in.
  const text = read?.text.normalize("NFKC").replace(/\p{Script=Han}/gu, "") ?? "";
  return { text: text.trim(), confidence: read?.confidence ?? 0 };
}
