import type { TypedEntry } from "@packages/domain/quickAdd/readTypedEntry";
import type { WallDate } from "@packages/domain/time/wallTime";
import { describeOffset } from "@packages/i18n/describeReminders";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import ListIcon from "lucide-react-native/icons/list";
import Repeat from "lucide-react-native/icons/repeat";

import { useIsShared } from "../../hooks/useIsShared";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Chip, Chips } from "../common/Chip";
import { ListPickerSheet } from "../list/ListPickerSheet";

type Props = {
  entry: TypedEntry;
  today: WallDate;
  /** Left out where the screen says it already. */
  listName?: string;
  onDismiss(): void;
  onPickList(listId: string): void;
};

/** What a typed line was understood to say. */
export function EntryChips({ entry, today, listName, onDismiss, onPickList }: Props) {
  const translator = useTranslator();
  const { t, formats } = translator;
  const isShared = useIsShared();
  const { due, repeatRule, warning, listId } = entry;
  const when = due && formats.due(due, today);
  const repeat = repeatRule && describeRepeat(repeatRule, translator);
  const reminder = warning && describeOffset(warning, null, translator);
  const removable = { isRemovable: true, onPress: onDismiss };

  return (
    <Chips>
      {when ? (
        <Chip
          icon={Calendar}
          label={when}
          aria-label={t("quickAdd.dismissDate", { when })}
          {...removable}
        />
      ) : null}
      {repeat ? (
        <Chip
          icon={Repeat}
          label={repeat}
          caption={repeatRule.times?.map(formats.time).join(" · ")}
          aria-label={t("quickAdd.dismissRepeat", { repeat })}
          {...removable}
        />
      ) : null}
      {reminder ? (
        <Chip
          icon={Bell}
          label={reminder}
          aria-label={t("quickAdd.dismissWarning", { reminder })}
          {...removable}
        />
      ) : null}
      {listId && listName ? (
        <Chip
          icon={ListIcon}
          label={listName}
          caption={isShared(listId) ? t("share.sharedList") : undefined}
          aria-label={t("quickAdd.list", { list: listName })}
          onPress={() => openSheet(<ListPickerSheet listId={listId} onChange={onPickList} />)}
        />
      ) : null}
    </Chips>
  );
}
