import { useState } from "react";

import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ScanText from "lucide-react-native/icons/scan-text";
import { View } from "react-native";

import { Icon } from "../../components/common/Icon";
import { Input } from "../../components/common/Input";
import { Row } from "../../components/common/Row";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";

/** What the suggestion is made from, to be corrected: each page's text, or what was shared or said. */
export function DraftText({ label, state }: { label: string; state: DraftState }) {
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const fields = state.canEditText
    ? [{ id: "words", text: state.text, onChange: state.setText }]
    : state.pages.map((page) => ({
        id: page.id,
        text: page.ocrText ?? "",
        onChange: (text: string) => state.correct(page, text),
      }));
  if (!fields[0]) return null;

  const hasSeveral = fields.length > 1;
  const count = fields[0].text.split("\n").filter((line) => line.trim()).length;
  const lines = count > 0 ? t("draft.lines", { count }) : undefined;
  return (
    <>
      <Row
        icon={ScanText}
        label={label}
        value={hasSeveral ? t("page.total", { total: fields.length }) : lines}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon as={isOpen ? ChevronUp : ChevronDown} tone="muted" />
      </Row>
      {isOpen &&
        fields.map(({ id, text, onChange }, index) => {
          const name = hasSeveral ? t("page.numbered", { number: index + 1 }) : label;
          return (
            <View key={id} className="mb-4 rounded-md bg-page px-3">
              {hasSeveral && (
                <Text aria-hidden size="detail" weight="semibold" tone="muted" className="pt-2.5">
                  {name}
                </Text>
              )}
              <Input label={name} size="detail" multiline value={text} onChangeText={onChange} />
            </View>
          );
        })}
    </>
  );
}
