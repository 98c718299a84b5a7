import type { Template } from "@packages/core/rows/template/templateTables";
import Plus from "lucide-react-native/icons/plus";
import { ScrollView, View } from "react-native";

import { FieldError } from "../../components/common/FieldError";
import { IconButton } from "../../components/common/IconButton";
import { Input } from "../../components/common/Input";
import { useTranslator } from "../../hooks/useTranslator";
import { useAddItems } from "./useAddItems";

export function AddItems({ template }: { template: Template }) {
  const { t } = useTranslator();
  const { text, setText, error, add } = useAddItems(template);

  return (
    <View className="gap-1">
      <View className="flex-row items-end rounded-md border border-line bg-card pl-4">
        <ScrollView className="max-h-40 flex-1" keyboardShouldPersistTaps="always">
          <Input
            label={t("template.addItem")}
            placeholder={t("template.addItemHint")}
            value={text}
            onChangeText={setText}
            onSubmitEditing={add}
            multiline
            submitBehavior="submit"
          />
        </ScrollView>
        <IconButton icon={Plus} tone="accent" label={t("template.add")} onPress={add} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
