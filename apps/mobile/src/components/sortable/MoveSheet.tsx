import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";

import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd } from "../../state/sheets";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";

type Props = { name: string; position: number; count: number; onMove(to: number): void };

export function MoveSheet({ name, position, count, onMove }: Props) {
  const { t } = useTranslator();
  const moves = [
    { key: "top", icon: ArrowUpToLine, to: 0 },
    { key: "up", icon: ArrowUp, to: Math.max(position - 1, 0) },
    { key: "down", icon: ArrowDown, to: Math.min(position + 1, count - 1) },
    { key: "bottom", icon: ArrowDownToLine, to: count - 1 },
  ] as const;
  return (
    <Sheet title={t("lists.reorder")} subject={name}>
      <Rows>
        {moves.map(({ key, icon, to }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`lists.moves.${key}`)}
            disabled={to === position}
            onPress={closeAnd(() => onMove(to))}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
