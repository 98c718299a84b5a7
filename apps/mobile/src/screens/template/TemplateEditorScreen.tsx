import type { TemplateItem } from "@packages/domain/template/templateSchema";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import SearchX from "lucide-react-native/icons/search-x";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { FieldError } from "../../components/common/FieldError";
import { IconButton } from "../../components/common/IconButton";
import { LongList } from "../../components/common/LongList";
import { Screen } from "../../components/common/Screen";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { ReadOnlyBanner } from "../../components/pro/ReadOnlyBanner";
import { usePro } from "../../components/pro/usePro";
import { TitleInput } from "../../components/task/TitleInput";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { AddItems } from "./AddItems";
import { ItemCard } from "./ItemCard";
import { ItemSheet } from "./ItemSheet";
import { offerTemplate } from "./UseTemplateSheet";
import { useTemplateEditor } from "./useTemplateEditor";

export function TemplateEditorScreen({ route, navigation }: ScreenProps<"TemplateEditor">) {
  const { t } = useTranslator();
  const { isPro, withPro } = usePro();
  const { templateId } = route.params;
  const { template, name, ...editor } = useTemplateEditor(templateId, () => navigation.goBack());

  const edit = (item: TemplateItem) =>
    openSheet(<ItemSheet item={item} onSave={editor.saveItem} onRemove={editor.removeItem} />);

  if (!template)
    return (
      <Screen>
        <StackHeader />
        {template === null && <EmptyState icon={SearchX} title={t("template.gone")} />}
      </Screen>
    );
  return (
    <Screen>
      <StackHeader title={t("template.one")}>
        <IconButton icon={Trash} label={t("template.delete")} onPress={editor.askAndDelete} />
      </StackHeader>
      <View className="gap-1 px-4 pb-3">
        <TitleInput
          aria-label={t("template.name")}
          placeholder={t("template.name")}
          readOnly={!isPro}
          className="mx-1"
          {...name.input}
        />
        <FieldError message={name.error} />
        {isPro === false ? (
          <ReadOnlyBanner feature="templates" />
        ) : (
          <AddItems template={template} />
        )}
      </View>
      <LongList
        data={template.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ItemCard item={item} onPress={() => withPro("templates", () => edit(item))} />
        )}
        ListEmptyComponent={
          <Text tone="muted" className="px-6 py-8 text-center">
            {t("template.noItems")}
          </Text>
        }
      />
      <ScreenFoot>
        <Button
          icon={CopyPlus}
          label={t("template.use")}
          disabled={template.items.length === 0}
          onPress={() => withPro("templates", () => offerTemplate(templateId))}
        />
      </ScreenFoot>
    </Screen>
  );
}
