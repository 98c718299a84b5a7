/** Starts the share server for the app that is served on `appPort`. */
export async function startShareServer(_appPort: number): Promise<{ close(): Promise<void> }> {
  return { close: async () => {} }; // SLOT
}
