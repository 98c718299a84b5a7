import { useWording } from "../../hooks/useWording";
import { Input, type InputProps } from "../common/Input";

/** A title wraps as it grows, but Return ends it. */
export function TitleInput(props: Omit<InputProps, "label">) {
  const { t } = useWording();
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
