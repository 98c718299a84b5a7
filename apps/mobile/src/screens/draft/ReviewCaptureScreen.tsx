import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { IconButton } from "../../components/common/IconButton";
import { RowCard } from "../../components/common/Row";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { StackHeader } from "../../components/common/StackHeader";
import { useLeaveGuard } from "../../components/common/useLeaveGuard";
import { ListRow } from "../../components/list/ListRow";
import { DraftMemo } from "../../components/memo/DraftMemo";
import { DraftReminderRow } from "../../components/reminder/DraftReminderRow";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { DraftDue } from "./DraftDue";
import { DraftPhoto } from "./DraftPhoto";
import { DraftText } from "./DraftText";
import { DraftTitle } from "./DraftTitle";
import { ReadingNotice } from "./ReadingNotice";
import { SplitDraftButton } from "./SplitDraftButton";
import { useDraft } from "./useDraft";
import { useSaveDraft } from "./useSaveDraft";

export function ReviewCaptureScreen({
  route: { params: source },
  navigation,
}: ScreenProps<"ReviewCapture">) {
  const { t } = useTranslator();
  const now = useNow();
  const state = useDraft(source);
  const { draft, reading, choose } = state;
  const isFromPhoto = reading.status !== "noPhoto";
  const isAwaitingTitle = reading.status === "reading" && draft.title === "";
  const hasPhoto = isFromPhoto && reading.status !== "notStored";

  const allowLeaving = useLeaveGuard(state.isTouched || hasPhoto || Boolean(source.memo), {
    title: t("draft.discardTitle"),
    body: t("draft.discardBody"),
    confirmLabel: t("draft.discard"),
    cancelLabel: t("draft.keep"),
  });
  const { save, isSaving, titleError } = useSaveDraft(source, state, (taskId) => {
    allowLeaving();
    navigation.replace("TaskDetail", { taskId });
  });
  const retake = () => {
    if (!state.isTouched) allowLeaving();
    navigation.replace("Capture", { listId: draft.listId });
  };

  return (
    <Screen>
      <StackHeader
        title={source.position ? t("incoming.position", source.position) : t("draft.heading")}
        exit="close"
      >
        {isFromPhoto ? (
          <IconButton icon={RotateCcw} label={t("draft.retake")} onPress={retake} />
        ) : null}
      </StackHeader>
      <ScreenBody>
        {source.memo && <DraftMemo memo={source.memo} text={state.text} />}
        {hasPhoto && <DraftPhoto imageUri={source.imageUri} state={state} />}
        <ReadingNotice reading={reading} onRetry={state.retry} onRetake={retake} />
        <DraftTitle
          state={state}
          error={titleError}
          autoFocus={!(isFromPhoto || source.text || source.memo)}
        />
        <DraftDue state={state} today={now.date} />
        <RowCard>
          <ListRow listId={draft.listId} onChange={(listId) => choose({ listId })} />
          <DraftReminderRow draft={draft} now={now} onChange={choose} />
          {hasPhoto || source.text ? (
            <DraftText
              label={t(source.memo ? "memo.transcript" : "draft.text")}
              text={state.text}
              onChange={state.setText}
            />
          ) : null}
        </RowCard>
      </ScreenBody>
      <ScreenFoot>
        <ButtonRow>
          <SplitDraftButton state={state} />
          <Button
            label={t("draft.save")}
            disabled={isAwaitingTitle}
            isBusy={isSaving}
            onPress={save}
            className="grow-[8]"
          />
        </ButtonRow>
      </ScreenFoot>
    </Screen>
  );
}
