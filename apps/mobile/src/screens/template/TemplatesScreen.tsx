import {
  type TemplateSummary,
  readTemplates,
} from "@packages/core/queries/template/templateQueries";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Button } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { Chip } from "../../components/common/Chip";
import { EmptyState } from "../../components/common/EmptyState";
import { Icon } from "../../components/common/Icon";
import { IconButton } from "../../components/common/IconButton";
import { LongList } from "../../components/common/LongList";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { usePro } from "../../components/pro/usePro";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePaging } from "../../hooks/usePaging";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { NewTemplateSheet } from "./NewTemplateSheet";
import { offerTemplate } from "./UseTemplateSheet";

function TemplateCard({ template, onUse }: { template: TemplateSummary; onUse(): void }) {
  const { t } = useTranslator();
  const { id, name, itemCount } = template;
  return (
    <Card className="mb-2 flex-row flex-wrap items-center justify-end pr-3">
      <Tap
        onPress={() => openScreen("TemplateEditor", { templateId: id })}
        className="max-w-full grow flex-row items-center gap-3 p-3"
      >
        <View className="h-10 w-10 items-center justify-center rounded-md bg-wash">
          <Icon as={CopyPlus} tone="accent" />
        </View>
        <View className="shrink">
          <Text weight="medium" numberOfLines={2}>
            {name}
          </Text>
          <Text size="detail" tone="muted">
            {t("template.tasks", { count: itemCount })}
          </Text>
        </View>
      </Tap>
      {itemCount > 0 && (
        <Chip
          label={t("template.use")}
          aria-label={t("template.useNamed", { name })}
          onPress={onUse}
        />
      )}
    </Card>
  );
}

export function TemplatesScreen() {
  const { t } = useTranslator();
  const { withPro } = usePro();
  const { limit, showMore } = usePaging();
  const templates = useLiveQuery(readTemplates, limit);
  const startNew = () => withPro("templates", () => openSheet(<NewTemplateSheet />));
  const offerUse = (templateId: string) => withPro("templates", () => offerTemplate(templateId));

  return (
    <Screen>
      <StackHeader title={t("template.title")}>
        <IconButton icon={Plus} label={t("template.new")} onPress={startNew} />
      </StackHeader>
      {templates && (
        <LongList
          data={templates}
          keyExtractor={(template) => template.id}
          renderItem={({ item }) => (
            <TemplateCard template={item} onUse={() => offerUse(item.id)} />
          )}
          onEndReached={() => showMore(templates.length)}
          ListEmptyComponent={
            <EmptyState icon={CopyPlus} title={t("template.none")} body={t("template.noneBody")}>
              <Button label={t("template.first")} onPress={startNew} />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}
