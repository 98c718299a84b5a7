import type { Task } from "@packages/core/rows/task/taskTables";
import { View } from "react-native";

import { FieldError } from "../../components/common/FieldError";
import { Input } from "../../components/common/Input";
import { TitleInput } from "../../components/task/TitleInput";
import { useTranslator } from "../../hooks/useTranslator";
import { useTaskTexts } from "./useTaskTexts";

export function TaskTexts({ task }: { task: Task }) {
  const { t } = useTranslator();
  const { title, notes, readOnly } = useTaskTexts(task);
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
