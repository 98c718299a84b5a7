import type { ReactNode } from "react";

import type { Task } from "@packages/core/rows/task/taskTables";
import { View } from "react-native";

import { FieldError } from "../../components/common/FieldError";
import { Input } from "../../components/common/Input";
import { TitleInput } from "../../components/task/TitleInput";
import { useTranslator } from "../../hooks/useTranslator";
import { useTaskTexts } from "./useTaskTexts";

/** `children` stand above the notes, which can hold a whole bill that was shared as text. */
export function TaskTexts({ task, children }: { task: Task; children?: ReactNode }) {
  const { t } = useTranslator();
  const { title, notes, readOnly } = useTaskTexts(task);
  return (
    <View className="-my-2 px-1">
      <TitleInput readOnly={readOnly} {...title.input} />
      <FieldError message={title.error} />
      {children && <View className="-mx-1 mb-1 gap-3">{children}</View>}
      {(!readOnly || task.notes !== "") && (
        <Input
          label={t("task.notes")}
          placeholder={t("task.addNotes")}
          tone="muted"
          multiline
          className={title.error || children ? "" : "-mt-3"}
          readOnly={readOnly}
          {...notes.input}
        />
      )}
      <FieldError message={notes.error} />
    </View>
  );
}
