import { editTask } from "@packages/core/commands/task/editTask";
import type { Task } from "@packages/core/rows/task/taskTables";
import { View } from "react-native";

import { FieldError } from "../../components/common/FieldError";
import { Input } from "../../components/common/Input";
import { useSavedText } from "../../components/common/useSavedText";
import { TitleInput } from "../../components/task/TitleInput";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";

export function TaskTexts({ task }: { task: Task }) {
  const { store } = useCore();
  const { t } = useTranslator();
  const title = useSavedText(task.title, (text) =>
    store.write((tx) => editTask(tx, task.id, { title: text })),
  );
  const notes = useSavedText(task.notes, (text) =>
    store.write((tx) => editTask(tx, task.id, { notes: text })),
  );
  const readOnly = task.status === "deleted";
  return (
    <View className="-my-2 px-1">
      <TitleInput readOnly={readOnly} {...title.input} />
      <FieldError message={title.error} />
      {(!readOnly || task.notes !== "") && (
        <Input
          label={t("task.notes")}
          placeholder={t("task.addNotes")}
          tone="muted"
          multiline
          className={title.error ? "" : "-mt-3"}
          readOnly={readOnly}
          {...notes.input}
        />
      )}
      <FieldError message={notes.error} />
    </View>
  );
}
