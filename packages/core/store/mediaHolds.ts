import { v4 as newId } from "uuid";

export const MEDIA_FOLDER = "media";

export type MediaHolds = ReturnType<typeof createMediaHolds>;

/**
 * A file is written before its row is committed, and Undo can bring a row back. Holds keep the
 * sweep away from such files. They last until they are released or the app is next launched.
 */
export function createMediaHolds() {
  const held = new Set<string>();
  let holdsOnEverything = 0;

  return {
    /** The path for a new media file, held from the start. */
    newPath(extension: string): string {
      const path = `${MEDIA_FOLDER}/${newId()}.${extension}`;
      held.add(path);
      return path;
    },
    hold(paths: Iterable<string | null>): void {
      for (const path of paths) if (path) held.add(path);
    },
    release: (path: string): void => void held.delete(path),
    /** Nothing is swept while `work` runs. */
    async holdAllDuring<Result>(work: () => Promise<Result>): Promise<Result> {
      holdsOnEverything += 1;
      try {
        return await work();
      } finally {
        holdsOnEverything -= 1;
      }
    },
    isHeld: (path: string): boolean => holdsOnEverything > 0 || held.has(path),
  };
}
