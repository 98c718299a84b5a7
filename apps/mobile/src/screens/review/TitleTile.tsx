import type { ReactNode } from "react";

import { View } from "react-native";

import { RowGlyph } from "../../components/common/RowGlyph";
import { Text } from "../../components/common/Text";
import { useColors } from "../../theme/Theme";

/** A done task that has no photo. It takes a whole row, since a photo's square would break its words. */
export function TitleTile({ title, children }: { title: string; children?: ReactNode }) {
  const { done } = useColors();
  return (
    <View className="grow flex-row items-center gap-2 rounded-md bg-page px-2.5 py-1.5">
      <RowGlyph name="tick" color={done} size={14} />
      <Text
        size="caption"
        weight="medium"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
