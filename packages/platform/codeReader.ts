/** Reads QR codes on the device. */
export type CodeReader = {
  /** The text of each code on a stored photo. Rejects when the phone can't read codes. */
  read(uri: string): Promise<string[]>;
};
