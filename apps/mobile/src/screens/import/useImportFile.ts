import { useEffect, useRef, useState } from "react";

import type { ImportPreview } from "@packages/core/queries/import/importPreview";
import { previewImport, takeImportFile } from "@packages/core/services/import/previewImport";
import { isMonthFirstIn } from "@packages/domain/suggestion/dates/readingContext";
import type { ReceivedFile } from "@packages/platform/files";

import { useCore } from "../../hooks/useCore";
import { logUnexpected } from "../../state/failures";

/** Until it `isApplied`, the preview still has the dates in the other order. */
export type DateOrder = { isMonthFirst: boolean; isApplied: boolean; swap(): void };

type Outcome = { preview?: ImportPreview; error?: unknown; isMonthFirst?: boolean };

/** Reads the file, and again when the person swaps day and month. */
export function useImportFile(file: ReceivedFile) {
  const core = useCore();
  const bytes = useRef<Promise<Uint8Array>>(null);
  const [isMonthFirst, setIsMonthFirst] = useState(() => isMonthFirstIn(core.ports.region().tag));
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(() => {
    let isWanted = true;
    bytes.current ??= takeImportFile(core, file);
    bytes.current
      .then((content) => previewImport(core, file.name, content, isMonthFirst))
      .then(
        (preview) => isWanted && setOutcome({ preview, isMonthFirst }),
        (error) => {
          logUnexpected(error);
          if (isWanted) setOutcome({ error });
        },
      );
    return () => {
      isWanted = false;
    };
  }, [core, file, isMonthFirst]);

  const dateOrder: DateOrder = {
    isMonthFirst,
    isApplied: outcome.isMonthFirst === isMonthFirst,
    swap: () => setIsMonthFirst(!isMonthFirst),
  };
  return { preview: outcome.preview, error: outcome.error, dateOrder };
}
