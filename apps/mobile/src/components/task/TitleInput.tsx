import { useTranslator } from "../../hooks/useTranslator";
import { Input, type InputProps } from "../common/Input";

/** A title wraps as it grows, but Return ends it. */
export function TitleInput(props: Omit<InputProps, "label">) {
  const { t } = useTranslator();
  return (
    <Input
      label={t("task.title")}
      placeholder={t("draft.titlePlaceholder")}
      size="heading"
      weight="semibold"
      multiline
      blurOnSubmit
      enterKeyHint="done"
      {...props}
    />
  );
}
