import { useMemo } from "react";

import { isPresetColor } from "@packages/domain/list/builtIns";
import { isLegibleOn, madeLegible } from "@packages/domain/pro/legibleColor";

import { useColors } from "../../theme/Theme";

/** A list's colour as it is drawn in a theme. */
export const listFill = (colorHex: string, { page, card }: ReturnType<typeof useColors>): string =>
  isPresetColor(colorHex) ? colorHex : madeLegible(colorHex, [page, card]);

/** A list's fill in the current theme, and the colour of an icon on it. */
export function useListColor(colorHex: string) {
  const colors = useColors();
  return useMemo(() => {
    const { "on-night": light, "on-amber": dark } = colors;
    const fill = listFill(colorHex, colors);
    return { fill, onFill: isLegibleOn(light, fill) ? light : dark };
  }, [colorHex, colors]);
}
