import { View } from "react-native";

import { RowGlyph } from "../../components/common/RowGlyph";
import { Text } from "../../components/common/Text";
import { useColors } from "../../theme/Theme";

/** Fills the square of a done task that has no photo. */
export function TitleTile({ title }: { title: string }) {
  const { done } = useColors();
  return (
    <View className="absolute inset-0 gap-0.5 bg-page p-2">
      <RowGlyph name="tick" color={done} size={14} />
      <Text size="caption" weight="medium" numberOfLines={3} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
    </View>
  );
}
