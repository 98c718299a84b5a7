import { readFoundPaths } from "../../rows/sweep/sweepRows";
import type { Db } from "../../store/store";

/** The photos and memos whose tasks were lost with an earlier database. */
export async function readFoundMedia(db: Db) {
  const paths = (await readFoundPaths(db)).filter((path) => !path.endsWith(".thumb.jpg"));
  const isMemo = (path: string) => path.endsWith(".wav");
  return {
    photos: paths.filter((path) => !isMemo(path)),
    memos: paths.filter(isMemo),
    count: paths.length,
  };
}
