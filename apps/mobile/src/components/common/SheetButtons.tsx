import { useWording } from "../../hooks/useWording";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { closeSheet } from "./sheets";

type Props = { label: string; onPress(): void; onRemove?(): void };

/** Cancel and confirm. For something that exists already, Remove takes the place of Cancel. */
export function SheetButtons({ label, onPress, onRemove }: Props) {
  const { t } = useWording();
  return (
    <ButtonRow>
      <Button
        variant={onRemove ? "destructive" : "secondary"}
        label={t(onRemove ? "common.remove" : "common.cancel")}
        onPress={onRemove ?? closeSheet}
        className="grow"
      />
      <Button label={label} onPress={onPress} className="grow" />
    </ButtonRow>
  );
}
