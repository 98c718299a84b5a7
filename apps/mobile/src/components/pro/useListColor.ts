import { useMemo } from "react";

import { PRESET_COLORS } from "@packages/domain/list/listSchema";
import { isLegibleOn, madeLegible } from "@packages/domain/pro/legibleColor";

import { useColors } from "../../theme/Theme";

const PRESETS = new Set<string>(Object.values(PRESET_COLORS));

/** A list's colour as it is drawn in the current theme, and the colour of an icon on it. */
export function useListColor(colorHex: string) {
  const colors = useColors();
  return useMemo(() => {
    const { page, card, "on-night": light, "on-amber": dark } = colors;
    const fill = PRESETS.has(colorHex) ? colorHex : madeLegible(colorHex, [page, card]);
    return { fill, onFill: isLegibleOn(light, fill) ? light : dark };
  }, [colorHex, colors]);
}
