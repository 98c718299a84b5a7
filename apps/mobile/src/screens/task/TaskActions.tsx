import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { PostponeSheet } from "../../components/due/PostponeSheet";
import { offerFollowUp } from "../../components/followUp/FollowUpSheet";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { type TaskActionsProps, useTaskActions } from "./useTaskActions";

export function TaskActions(props: TaskActionsProps) {
  const { task } = props;
  const { t } = useTranslator();
  const { finish, reopen, restore } = useTaskActions(props);

  return (
    <ScreenFoot>
      <ButtonRow>
        {task.status === "open" && (
          <>
            <Button
              variant="secondary"
              icon={Clock}
              label={t("due.postpone")}
              onPress={() => openSheet(<PostponeSheet task={task} />)}
              className="grow"
            />
            <Button icon={Check} label={t("task.done")} onPress={finish} className="grow-[8]" />
          </>
        )}
        {task.status === "done" && (
          <>
            <Button
              variant="secondary"
              icon={RotateCcw}
              label={t("task.reopen")}
              onPress={reopen}
              className="grow"
            />
            <Button
              variant="secondary"
              icon={CalendarPlus}
              label={t("followUp.action")}
              onPress={() => offerFollowUp(task)}
              className="grow"
            />
          </>
        )}
        {task.status === "deleted" && (
          <Button icon={RotateCcw} label={t("task.restore")} onPress={restore} className="grow" />
        )}
      </ButtonRow>
    </ScreenFoot>
  );
}
