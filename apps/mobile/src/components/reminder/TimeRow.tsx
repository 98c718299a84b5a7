import type { WallTime } from "@packages/domain/time/wallTime";
import type { LucideIcon } from "lucide-react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { TimeSheet } from "../due/TimeSheet";

type Props = { icon: LucideIcon; label: string; time: WallTime; onPick(time: WallTime): void };

export const TimeRow = ({ icon, label, time, onPick }: Props) => (
  <Row
    icon={icon}
    label={label}
    value={useTranslator().formats.time(time)}
    onPress={() => openSheet(<TimeSheet title={label} value={time} onPick={onPick} />)}
  />
);
