import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { Button, type ButtonProps } from "./Button";
import { ButtonRow } from "./ButtonRow";

type Props = ButtonProps & {
  /** What differs from a Cancel that closes the sheet. */
  cancel?: Partial<ButtonProps>;
  /** For something that exists already, Remove takes the place of Cancel. */
  onRemove?(): void;
};

/** The foot of a sheet: Cancel, and the button that the other props describe. */
export function SheetButtons({ cancel, onRemove, ...confirm }: Props) {
  const { t } = useTranslator();
  return (
    <ButtonRow className="mt-1">
      <Button
        variant={onRemove ? "destructive" : "secondary"}
        label={t(onRemove ? "common.remove" : "common.cancel")}
        onPress={onRemove ?? closeSheet}
        className="grow"
        {...cancel}
      />
      <Button className="grow" {...confirm} />
    </ButtonRow>
  );
}
