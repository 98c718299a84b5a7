import type { Excerpt } from "@packages/core/queries/search/describeMatches";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { useColors } from "../../theme/Theme";
import { RowGlyph } from "../common/RowGlyph";
import { Text } from "../common/Text";
import { HighlightedText } from "./HighlightedText";

const GLYPHS = {
  notes: "notes",
  steps: "list",
  payment: "banknote",
  photo: "scan",
  proofPhoto: "scan",
  voiceMemo: "sound",
} as const;

export function ExcerptLine({ excerpt: { source, pieces } }: { excerpt: Excerpt }) {
  const { t } = useTranslator();
  const { muted } = useColors();
  return (
    <View className="mt-1 flex-row gap-1.5">
      <View role="img" aria-label={t(`search.foundIn.${source}`)} className="pt-0.5">
        <RowGlyph name={GLYPHS[source]} color={muted} size={16} />
      </View>
      <Text size="detail" tone="muted" numberOfLines={2} className="flex-1">
        <HighlightedText pieces={pieces} />
      </Text>
    </View>
  );
}
