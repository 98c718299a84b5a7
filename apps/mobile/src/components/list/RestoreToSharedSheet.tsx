import Link from "lucide-react-native/icons/link";
import ListIcon from "lucide-react-native/icons/list";

import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet, openSheet } from "../../state/sheets";
import { Button } from "../common/Button";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { ListPickerSheet } from "./ListPickerSheet";

type Props = { title: string; listId: string; name: string; onRestore(listId: string): void };

export function RestoreToSharedSheet({ title, listId, name, onRestore }: Props) {
  const { t } = useTranslator();
  const restoreHere = () => {
    closeSheet();
    onRestore(listId);
  };
  const chooseAnother = () => {
    closeSheet();
    openSheet(<ListPickerSheet listId={listId} onChange={onRestore} />);
  };
  return (
    <Sheet title={t("share.restoreTitle")}>
      <Text tone="muted">{t("share.restoreBody", { title, name })}</Text>
      <Rows>
        <Row icon={ListIcon} label={t("share.restoreElsewhere")} onPress={chooseAnother} />
        <Row icon={Link} label={t("share.restoreHere", { name })} onPress={restoreHere} />
      </Rows>
      <Button variant="secondary" label={t("common.cancel")} onPress={closeSheet} />
    </Sheet>
  );
}
