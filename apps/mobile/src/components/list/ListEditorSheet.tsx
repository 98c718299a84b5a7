import { Platform } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Field } from "../common/Field";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { ColorChoices } from "./ColorChoices";
import { ListBadge } from "./ListBadge";
import { type ListEditing, useListEditor } from "./useListEditor";

// With `autoFocus`, a browser scrolls to the field while the sheet is still below the screen.
const focusWithoutScrolling = (input: { focus(options: { preventScroll: true }): void } | null) =>
  input?.focus({ preventScroll: true });
const FOCUSED = Platform.OS === "web" ? { ref: focusWithoutScrolling } : { autoFocus: true };

export function ListEditorSheet({ list, onCreated }: ListEditing) {
  const { t } = useTranslator();
  const { name, colorHex, error, setColor, rename, save } = useListEditor({ list, onCreated });
  return (
    <Sheet
      title={t(list ? "lists.edit" : "lists.new")}
      leading={<ListBadge list={{ ...list, colorHex }} />}
    >
      {!list?.isInbox && (
        <Field
          label={t("lists.name")}
          value={name}
          error={error}
          onChangeText={rename}
          {...(!list && FOCUSED)}
          enterKeyHint="done"
          onSubmitEditing={save}
        />
      )}
      <ColorChoices colorHex={colorHex} onChange={setColor} />
      <SheetButtons label={t(list ? "common.save" : "lists.create")} onPress={save} />
    </Sheet>
  );
}
