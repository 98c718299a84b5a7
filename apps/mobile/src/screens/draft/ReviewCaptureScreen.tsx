import Camera from "lucide-react-native/icons/camera";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { RowCard } from "../../components/common/Row";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { StackHeader } from "../../components/common/StackHeader";
import { ListRow } from "../../components/list/ListRow";
import { DraftMemo } from "../../components/memo/DraftMemo";
import { DraftReminderRow } from "../../components/reminder/DraftReminderRow";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { DatesFoundRow } from "./DatesFoundRow";
import { DraftDue } from "./DraftDue";
import { DraftNotes } from "./DraftNotes";
import { DraftPages } from "./DraftPages";
import { DraftPaymentRow } from "./DraftPaymentRow";
import { DraftRepeatRow } from "./DraftRepeatRow";
import { DraftStepsRow } from "./DraftStepsRow";
import { DraftText } from "./DraftText";
import { DraftTitle } from "./DraftTitle";
import { ReadingNotice } from "./ReadingNotice";
import { SplitDraftButton } from "./SplitDraftButton";
import { useDraft } from "./useDraft";
import { useSaveDraft } from "./useSaveDraft";

export function ReviewCaptureScreen(screen: ScreenProps<"ReviewCapture">) {
  const { t } = useTranslator();
  const now = useNow();
  const source = screen.route.params;
  const { memo, queue } = source;
  const state = useDraft(source);
  const { draft, choose } = state;
  const { save, isSaving, titleError } = useSaveDraft(screen, state);
  const isAwaitingTitle = state.isSuggesting && draft.title === "";
  const position = queue && { number: queue.total - queue.waiting.length, total: queue.total };

  if (source.id && !state.isLoaded) return <Screen>{null}</Screen>;
  return (
    <Screen>
      <StackHeader
        title={position ? t("incoming.position", position) : t("draft.heading")}
        exit="close"
      >
        <SplitDraftButton state={state} />
      </StackHeader>
      <ScreenBody>
        {memo && <DraftMemo memo={memo} text={state.text} />}
        <DraftPages state={state} />
        <ReadingNotice state={state} />
        <DraftTitle
          state={state}
          error={titleError}
          autoFocus={!(source.id || source.text || memo)}
        />
        <DraftDue state={state} today={now.date} />
        <RowCard>
          <DatesFoundRow state={state} />
          <DraftPaymentRow state={state} />
          <DraftRepeatRow state={state} />
          <DraftStepsRow state={state} />
          <ListRow
            listId={draft.listId}
            isAsLastTime={state.isListAsLastTime}
            onChange={(listId) => choose({ listId })}
          />
          <DraftReminderRow draft={draft} now={now} onChange={choose} />
          <DraftText label={t(memo ? "memo.transcript" : "draft.text")} state={state} />
        </RowCard>
        <DraftNotes state={state} />
      </ScreenBody>
      <ScreenFoot>
        <ButtonRow>
          {state.pages.length > 0 && !queue && (
            <Button
              variant="secondary"
              icon={Camera}
              label={t("page.saveAndNext")}
              disabled={isAwaitingTitle}
              onPress={() => save("camera")}
              className="grow"
            />
          )}
          <Button
            label={t("draft.save")}
            disabled={isAwaitingTitle}
            isBusy={isSaving}
            onPress={() => save("task")}
            className="grow-[8]"
          />
        </ButtonRow>
      </ScreenFoot>
    </Screen>
  );
}
