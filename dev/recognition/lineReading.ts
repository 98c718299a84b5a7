/** `confidence` runs from 0 to 1. */
export type Reading = { text: string; confidence: number };
export type WordedReading = Reading & { words: Reading[] };

const SURE = 0.75;
const POOR = 0.7;
// Paddle rates itself higher than Tesseract does.
const PADDLE_SURE = 0.8;

export const isSure = ({ confidence }: { confidence: number }): boolean => confidence >= SURE;

// Paddle's alphabet lacks most accents, € and £, and it puts a plain letter in their place.
const needsOtherLetters = (word: string, paddleWord: string) =>
  word.length > 1 && word.length === paddleWord.length && /[À-ÿ€£]/.test(word);

/** Keeps the words that Tesseract is sure of, and takes the others from Paddle. */
export function combined(tesseract: WordedReading, paddle: Reading): Reading {
  if (paddle.confidence < PADDLE_SURE) return tesseract;
  const paddleWords = paddle.text.split(" ");
  // Tesseract reads a tick box or a bullet as a word, where Paddle skips it.
  const words = tesseract.words.filter(
    (word, index, [, second]) => index > 0 || isSure(word) || second?.text !== paddleWords[0],
  );
  if (words.length !== paddleWords.length) return tesseract.confidence < POOR ? paddle : tesseract;

  const best = words.map((word, index) => {
    const other = paddleWords[index] ?? "";
    return isSure(word) || needsOtherLetters(word.text, other) ? word.text : other;
  });
  return { text: best.join(" "), confidence: paddle.confidence };
}
