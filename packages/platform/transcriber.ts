export type TranscriberRefusal = "denied" | "unavailable" | "languageMissing" | "failed";

/** Works on the device or not at all. */
export type Transcriber = {
  /** Takes one 16 kHz mono WAV file at a time. The text is empty when no words were heard. */
  transcribe(uri: string, locale: string): Promise<{ text: string } | TranscriberRefusal>;
  /** Asks the system to fetch its speech model, after `languageMissing`. It may take a while. */
  installLanguage(locale: string): Promise<void>;
};
