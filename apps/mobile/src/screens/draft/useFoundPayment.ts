import { useEffect, useMemo, useState } from "react";

import { readCodes } from "@packages/core/services/payment/readPayment";
import type { Page } from "@packages/domain/attachment/page";
import { suggestPayment } from "@packages/domain/paymentCode/suggestPayment";
import type { DocumentFacts } from "@packages/domain/suggestion/readDocument";

import { useCore } from "../../hooks/useCore";

/** A payment code is nearly always on one of a letter's first or last pages. */
const PAGES_AT_EACH_END = 2;

/** A page's codes are read after its text, so that the title doesn't wait for them. */
export function useFoundPayment(document: DocumentFacts | null, pages: Page[]) {
  const core = useCore();
  const [codes, setCodes] = useState<Record<string, string[]>>({});
  const isUnread = ({ filePath, ocrLines }: Page) => ocrLines && !codes[filePath];
  const ends = [...pages.slice(0, PAGES_AT_EACH_END), ...pages.slice(-PAGES_AT_EACH_END)];
  const nextPath = [...ends, ...pages].find(isUnread)?.filePath;

  useEffect(() => {
    if (nextPath)
      readCodes(core, nextPath).then((read) =>
        setCodes((before) => ({ ...before, [nextPath]: read })),
      );
  }, [core, nextPath]);

  const payment = useMemo(
    () =>
      suggestPayment(
        document,
        pages.map(({ filePath }) => ({ filePath, codes: codes[filePath] ?? [] })),
      ),
    [document, pages, codes],
  );
  return { payment, isReading: nextPath !== undefined, isReadingEnds: ends.some(isUnread) };
}
