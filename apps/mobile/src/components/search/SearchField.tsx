import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";

const QUERY_MAX = 200;

type Props = {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
};

export function SearchField(props: Props) {
  const { t } = useTranslator();
  return (
    <View className="mx-4 mb-1 flex-row items-center gap-3 rounded-md border border-line bg-card pl-3.5">
      <Icon as={Search} tone="muted" />
      <Input
        placeholder={props.label}
        maxLength={QUERY_MAX}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1"
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon={X}
          tone="muted"
          label={t("search.clear")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
