import { useState } from "react";

import { type TaskDetail, readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import {
  sendAsText,
  sendOriginal,
  sendPagesAsPdf,
  sendPhoto,
} from "@packages/core/services/send/sendTask";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Files from "lucide-react-native/icons/files";
import Image from "lucide-react-native/icons/image";
import PenLine from "lucide-react-native/icons/pen-line";
import Type from "lucide-react-native/icons/type";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useBusyRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { Chip, Chips } from "../common/Chip";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Spinner } from "../common/Spinner";
import { SwitchRow } from "../common/SwitchRow";

export function SendSheet({ task: atFirst }: { task: TaskDetail }) {
  const task = useLiveQuery(readTaskDetail, atFirst.id) ?? atFirst;
  const core = useCore();
  const { t } = useTranslator();
  const { run, isBusy } = useBusyRun();
  const [withMarks, setWithMarks] = useState(true);
  const { pages, proofPhoto, photo } = task;
  const originals = new Map(pages.map((page) => [page.originalPath, page.originalName]));
  const sending = (send: () => Promise<void>) => () => run(() => send().then(closeSheet));

  return (
    <Sheet title={t("send.share")} subject={task.title} leading={isBusy && <Spinner />}>
      <Rows>
        {[...pages, proofPhoto].some((each) => each?.markedPath) && (
          <SwitchRow
            icon={PenLine}
            label={t("send.withMarks")}
            isOn={withMarks}
            onChange={setWithMarks}
          />
        )}
        {photo && pages.length === 1 && (
          <Row
            icon={Image}
            label={t("send.photo")}
            onPress={sending(() => sendPhoto(core, task, photo, withMarks))}
          />
        )}
        {photo && (
          <Row
            icon={Files}
            label={t("send.pdf", { count: pages.length })}
            onPress={sending(() => sendPagesAsPdf(core, task, withMarks))}
          />
        )}
        {pages.length > 1 && (
          <>
            <Row icon={Image} label={t("send.onePage")} />
            <Chips className="-mt-2 pb-2 pl-8">
              {pages.map((page, index) => (
                <Chip
                  key={page.id}
                  label={t("page.numbered", { number: index + 1 })}
                  onPress={sending(() => sendPhoto(core, task, page, withMarks))}
                />
              ))}
            </Chips>
          </>
        )}
        {[...originals].map(
          ([path, name]) =>
            path && (
              <Row
                key={path}
                icon={FileText}
                label={t("send.original")}
                detail={name ?? undefined}
                onPress={sending(() => sendOriginal(core, path, name ?? task.title))}
              />
            ),
        )}
        {proofPhoto && (
          <Row
            icon={Camera}
            label={t("send.proof")}
            onPress={sending(() => sendPhoto(core, task, proofPhoto, withMarks))}
          />
        )}
        <Row
          icon={Type}
          label={t("send.text")}
          detail={task.payment ? t("send.withPayment") : undefined}
          onPress={sending(() => sendAsText(core, task))}
        />
      </Rows>
    </Sheet>
  );
}
