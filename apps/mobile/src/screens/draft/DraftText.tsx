import { useState } from "react";

import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ScanText from "lucide-react-native/icons/scan-text";
import { View } from "react-native";

import { Icon } from "../../components/common/Icon";
import { Input } from "../../components/common/Input";
import { Row } from "../../components/common/Row";
import { useTranslator } from "../../hooks/useTranslator";

type Props = { label: string; text: string; onChange(text: string): void };

export function DraftText({ label, text, onChange }: Props) {
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const count = text.split("\n").filter((line) => line.trim()).length;
  return (
    <>
      <Row
        icon={ScanText}
        label={label}
        value={count > 0 ? t("draft.lines", { count }) : undefined}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon as={isOpen ? ChevronUp : ChevronDown} tone="muted" />
      </Row>
      {isOpen && (
        <View className="mb-4 rounded-md bg-page px-3">
          <Input label={label} size="detail" multiline value={text} onChangeText={onChange} />
        </View>
      )}
    </>
  );
}
