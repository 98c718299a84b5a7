import FileInput from "lucide-react-native/icons/file-input";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { closeAnd } from "../../state/sheets";
import { Row } from "../common/Row";
import { Spinner } from "../common/Spinner";
import { useTaskFiles } from "./useTaskFiles";

export function ImportTasksRow() {
  const { t } = useTranslator();
  const { pickFile } = useTaskFiles();
  return (
    <Row
      icon={FileInput}
      label={t("imports.open")}
      detail={t("imports.openDetail")}
      onPress={() => pickFile((file) => openScreen("Import", { file }))}
    />
  );
}

export function ExportAllRow() {
  const { t } = useTranslator();
  const { exportTasks, isBusy } = useTaskFiles();
  return (
    <Row
      icon={FileSpreadsheet}
      label={t("imports.exportAll")}
      detail={t("imports.exportDetail")}
      onPress={() => exportTasks()}
    >
      {isBusy && <Spinner />}
    </Row>
  );
}

/** For a list's menu. */
export function ExportListRow({ listId }: { listId: string }) {
  const { t } = useTranslator();
  const { exportTasks } = useTaskFiles();
  const send = closeAnd(() => exportTasks(listId));
  return <Row icon={FileSpreadsheet} label={t("imports.exportList")} onPress={send} />;
}
