import { describeFailure } from "@packages/core/lib/refusal";
import { describeImport } from "@packages/i18n/describeImport";
import FileInput from "lucide-react-native/icons/file-input";

import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { Spinner } from "../../components/common/Spinner";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { useTaskFiles } from "../../components/import/useTaskFiles";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { Preview } from "./Preview";
import { useImportFile } from "./useImportFile";

function Content({ route, navigation }: ScreenProps<"Import">) {
  const translator = useTranslator();
  const { t } = translator;
  const { file, hasNext } = route.params;
  const { preview, error, dateOrder } = useImportFile(file);
  const { pickFile } = useTaskFiles();

  const leave = (listId?: string) =>
    listId && !hasNext ? navigation.replace("ListDetail", { listId }) : navigation.goBack();
  const pickAnother = () =>
    pickFile((other) => navigation.replace("Import", { file: other, hasNext }));

  if (preview?.tasks[0])
    return <Preview name={file.name} preview={preview} dateOrder={dateOrder} onAdded={leave} />;
  if (!preview && !error)
    return (
      <EmptyState icon={FileInput} title={t("imports.reading")}>
        <Spinner />
      </EmptyState>
    );
  return (
    <ScreenBody>
      <EmptyState
        icon={FileInput}
        title={t(preview ? "imports.nothingTitle" : "imports.failedTitle")}
        body={
          preview
            ? `${t("imports.nothingBody")} ${describeImport(preview, translator)}`.trim()
            : describeFailure(error, t)
        }
      >
        <Button label={t("imports.another")} onPress={pickAnother} />
        <Text size="detail" tone="muted" numberOfLines={1} className="max-w-full">
          {file.name}
        </Text>
      </EmptyState>
    </ScreenBody>
  );
}

export function ImportScreen(props: ScreenProps<"Import">) {
  const { t } = useTranslator();
  return (
    <Screen>
      <StackHeader title={t("imports.title")} exit="close" />
      <Content {...props} />
    </Screen>
  );
}
