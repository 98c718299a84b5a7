import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { Icon } from "../../components/common/Icon";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";

type Props = { count: number; isUnfolded: boolean; onPress(): void };

export function DoneHeading({ count, isUnfolded, onPress }: Props) {
  const { t } = useTranslator();
  return (
    <Tap
      aria-expanded={isUnfolded}
      onPress={onPress}
      className="flex-row items-center gap-1.5 px-1"
    >
      <Icon as={isUnfolded ? ChevronDown : ChevronRight} tone="muted" size={16} />
      <Text size="detail" weight="semibold" tone="muted">
        {t("lists.done", { count })}
      </Text>
    </Tap>
  );
}
