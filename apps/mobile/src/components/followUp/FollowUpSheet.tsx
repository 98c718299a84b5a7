import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { useFollowUp } from "./useFollowUp";

type Props = { id: string; title: string };

function FollowUpSheet({ id, title }: Props) {
  const { t } = useTranslator();
  return (
    <Sheet title={t("followUp.action")} subject={title}>
      <Rows>
        {useFollowUp(id).map((choice) => (
          <Row key={choice.label} icon={CalendarPlus} {...choice} />
        ))}
      </Rows>
    </Sheet>
  );
}

export const offerFollowUp = ({ id, title }: Props) =>
  openSheet(<FollowUpSheet id={id} title={title} />);
