/** Fills `dev/public/recognition` from `node_modules`. */
export async function prepareRecognition(): Promise<void> {} // SLOT
