import { useEffect, useRef, useState } from "react";

import type { ImportPreview } from "@packages/core/queries/import/importPreview";
import { previewImport, takeImportFile } from "@packages/core/services/import/previewImport";
import { isMonthFirstIn } from "@packages/domain/suggestion/dates/readingContext";
import type { ReceivedFile } from "@packages/platform/files";

import { useCore } from "../../hooks/useCore";
import { logUnexpected } from "../../state/failures";

export type DateOrder = { isMonthFirst: boolean; swap(): void };

/** Reads the file, and again when the person swaps day and month. */
export function useImportFile(file: ReceivedFile) {
  const core = useCore();
  const bytes = useRef<Promise<Uint8Array>>(null);
  const [isMonthFirst, setIsMonthFirst] = useState(() => isMonthFirstIn(core.ports.region().tag));
  const [outcome, setOutcome] = useState<{ preview?: ImportPreview; error?: unknown }>({});

  useEffect(() => {
    bytes.current ??= takeImportFile(core, file);
    bytes.current
      .then((content) => previewImport(core, file.name, content, isMonthFirst))
      .then(
        (preview) => setOutcome({ preview }),
        (error) => {
          logUnexpected(error);
          setOutcome({ error });
        },
      );
  }, [core, file, isMonthFirst]);

  const dateOrder: DateOrder = { isMonthFirst, swap: () => setIsMonthFirst(!isMonthFirst) };
  return { ...outcome, dateOrder };
}
