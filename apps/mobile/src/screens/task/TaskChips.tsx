import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import FileText from "lucide-react-native/icons/file-text";

import { Chip, Chips } from "../../components/common/Chip";
import { CONTACT_ICONS, ContactSheet } from "../../components/contact/ContactSheet";
import { useContacts } from "../../components/contact/useContacts";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";

/** A shorter text can be read on the photo, and has "All text" only in the menu. */
const LONG_TEXT = 200;

export function TaskChips({ task }: { task: TaskDetail }) {
  const { t } = useTranslator();
  const contacts = useContacts(task);
  const hasLongText = task.pages.some(({ ocrText }) => ocrText && ocrText.length > LONG_TEXT);
  if (contacts.length === 0 && !hasLongText) return null;

  return (
    <Chips className="-my-1">
      {contacts.map((contact) => (
        <Chip
          key={contact.target}
          icon={CONTACT_ICONS[contact.kind]}
          label={contact.label}
          aria-label={`${t(`contact.kind.${contact.kind}`)}: ${contact.label}`}
          onPress={() => openSheet(<ContactSheet contact={contact} />)}
        />
      ))}
      {hasLongText && (
        <Chip
          icon={FileText}
          label={t("task.allText")}
          onPress={() => openScreen("AllText", { taskId: task.id })}
        />
      )}
    </Chips>
  );
}
