import { readFoundPaths } from "../../rows/sweep/sweepRows";
import type { Db } from "../../store/store";

/** The photos, PDFs and memos whose tasks were lost with an earlier database. */
export async function readFoundMedia(db: Db) {
  const paths = (await readFoundPaths(db)).filter((path) => !path.endsWith(".thumb.jpg"));
  const isMemo = (path: string) => path.endsWith(".wav");
  const isPdf = (path: string) => path.endsWith(".pdf");
  return {
    photos: paths.filter((path) => !isMemo(path) && !isPdf(path)),
    pdfs: paths.filter(isPdf),
    memos: paths.filter(isMemo),
    count: paths.length,
  };
}
