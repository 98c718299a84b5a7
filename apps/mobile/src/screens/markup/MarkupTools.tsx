import { MARK_COLORS, MARK_COLOR_NAMES } from "@packages/domain/markup/markupSchema";
import Eraser from "lucide-react-native/icons/eraser";
import Hand from "lucide-react-native/icons/hand";
import MoveUpRight from "lucide-react-native/icons/move-up-right";
import Pencil from "lucide-react-native/icons/pencil";
import Square from "lucide-react-native/icons/square";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { View } from "react-native";

import { Icon } from "../../components/common/Icon";
import { IconButton } from "../../components/common/IconButton";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import type { Pen } from "./useDrawing";

const TOOLS = [
  ["stroke", Pencil],
  ["arrow", MoveUpRight],
  ["rectangle", Square],
  ["erase", Eraser],
  ["move", Hand],
] as const;

type Props = { pen: Pen; onChange(pen: Pen): void; onZoom(factor: number): void };

export function MarkupTools({ pen, onChange, onZoom }: Props) {
  const { t } = useTranslator();
  // Picking a colour also switches to a tool that draws.
  const drawingTool = pen.tool === "erase" || pen.tool === "move" ? "stroke" : pen.tool;

  return (
    <View className="w-full max-w-96 gap-1 self-center px-2 pt-2 pb-3">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ZoomOut}
          tone="muted"
          label={t("task.zoomOut")}
          onPress={() => onZoom(0.5)}
        />
        <View role="radiogroup" aria-label={t("markup.colors")} className="flex-row gap-1">
          {MARK_COLOR_NAMES.map((color) => (
            <Tap
              key={color}
              role="radio"
              aria-label={t(`markup.color.${color}`)}
              aria-checked={color === pen.color}
              onPress={() => onChange({ tool: drawingTool, color })}
              className="items-center justify-center"
            >
              <View
                className={`rounded-full border-2 p-0.5 ${color === pen.color ? "border-ink" : "border-transparent"}`}
              >
                <View
                  className="h-7 w-7 rounded-full"
                  style={{ backgroundColor: MARK_COLORS[color] }}
                />
              </View>
            </Tap>
          ))}
        </View>
        <IconButton icon={ZoomIn} tone="muted" label={t("task.zoomIn")} onPress={() => onZoom(2)} />
      </View>
      <View
        role="radiogroup"
        aria-label={t("markup.tools")}
        className="flex-row rounded-lg bg-card p-1"
      >
        {TOOLS.map(([tool, icon]) => {
          const tone = tool === pen.tool ? "accent" : "muted";
          return (
            <Tap
              key={tool}
              role="radio"
              aria-checked={tool === pen.tool}
              onPress={() => onChange({ ...pen, tool })}
              className={`flex-1 items-center gap-0.5 rounded-md py-1.5 ${tool === pen.tool ? "bg-wash" : ""}`}
            >
              <Icon as={icon} tone={tone} />
              <Text
                size="caption"
                weight="medium"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`markup.tool.${tool}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
