import type { PdfProgress } from "@packages/core/services/pdf/readPdf";
import { type StoreApi, useStore } from "zustand";

import { useTranslator } from "../../hooks/useTranslator";
import { Button } from "../common/Button";
import { ProgressBar } from "../common/ProgressBar";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

export type FileProgress = PdfProgress & { name: string };

type Props = { progress: StoreApi<FileProgress>; onCancel(): void };

export function PdfProgressSheet({ progress, onCancel }: Props) {
  const { t } = useTranslator();
  const { name, done, total } = useStore(progress);
  return (
    <Sheet title={t("pdf.reading")} subject={name}>
      <ProgressBar label={t("pdf.reading")} percent={total && Math.floor((100 * done) / total)} />
      <Text size="detail" tone="muted">
        {total > 0 ? t("page.position", { number: done + 1, total }) : t("pdf.opening")}
      </Text>
      <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
