import type { ImportChoice } from "@packages/core/commands/import/addImported";
import type { ImportPreview } from "@packages/core/queries/import/importPreview";
import { freeListName } from "@packages/core/queries/list/listNames";
import { readLists } from "@packages/core/rows/list/listRows";
import {
  readAlertTimes,
  readDefaultReminders,
} from "@packages/core/rows/reminder/reminderSettings";
import { describeReminders } from "@packages/i18n/describeReminders";
import { listLabel } from "@packages/i18n/listLabel";
import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import ListIcon from "lucide-react-native/icons/list";

import { Row, RowCard } from "../../components/common/Row";
import { ListPickerSheet } from "../../components/list/ListPickerSheet";
import { ReminderSheet } from "../../components/reminder/ReminderSheet";
import { useIsShared } from "../../hooks/useIsShared";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import type { DateOrder } from "./useImportFile";

type Props = { preview: ImportPreview; choice: ImportChoice; onChoose(change: ImportChoice): void };

function IntoRow({ preview, choice: { listId }, onChoose }: Props) {
  const { t } = useTranslator();
  const isShared = useIsShared();
  const lists = useLiveQuery(readLists) ?? [];
  const [first, second] = preview.lists;
  const existing = lists.find(({ id }) => id === listId) ?? (second ? undefined : first?.list);
  const asInFile = second
    ? t("imports.ownLists", { count: preview.lists.length })
    : t("imports.newList", { name: freeListName(lists, first?.name ?? "") });

  return (
    <Row
      icon={ListIcon}
      label={t("imports.into")}
      value={existing ? listLabel(existing, t) : asInFile}
      detail={listId && isShared(listId) ? t("share.sharedList") : undefined}
      onPress={() =>
        openSheet(
          <ListPickerSheet listId={existing?.id} onChange={(id) => onChoose({ listId: id })} />,
        )
      }
    />
  );
}

function RemindersRow({ preview, choice, onChoose }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const defaults = useLiveQuery(readDefaultReminders, choice.dueKind);
  const times = useLiveQuery(readAlertTimes);
  const value = choice.reminders ?? defaults;
  const label = t("reminder.title");
  if (!value || !times) return <Row icon={Bell} label={label} />;

  const allDayTime = preview.tasks.some(({ due }) => due?.time) ? null : times.allDayTime;
  const edit = () =>
    openSheet(
      <ReminderSheet
        title={label}
        subtitle={t("imports.remindersFor")}
        value={value}
        allDayTime={allDayTime}
        onChange={(reminders) => onChoose({ reminders })}
      />,
    );
  return (
    <Row
      icon={Bell}
      label={label}
      value={describeReminders(value, allDayTime, translator)}
      onPress={edit}
    />
  );
}

export function ImportOptions({ dateOrder, ...props }: Props & { dateOrder: DateOrder }) {
  const { t } = useTranslator();
  const { tasks, ambiguousDate } = props.preview;
  return (
    <RowCard>
      <IntoRow {...props} />
      {tasks.some(({ due }) => due) && <RemindersRow {...props} />}
      {ambiguousDate ? (
        <Row
          icon={Calendar}
          label={t("imports.dateOrder", { example: ambiguousDate })}
          value={t(dateOrder.isMonthFirst ? "imports.monthFirst" : "imports.dayFirst")}
          valueTone="accent"
          detail={t("imports.swapHint")}
          onPress={dateOrder.swap}
        />
      ) : null}
    </RowCard>
  );
}
