import { useState } from "react";

import type { Page } from "@packages/domain/attachment/page";
import type { Block } from "@packages/domain/split/splitBlocks";
import { Pressable, View } from "react-native";

import { oncePerDoubleTap } from "../../components/common/doubleTap";
import { MediaImage } from "../../components/common/MediaImage";
import { PageTurner } from "../../components/page/PageTurner";
import { boxStyle, enclosingBox, frameAround } from "../../components/photo/photoLayout";
import { useSize } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";
import { sizeOf } from "./useBlocks";

const boxesOf = ({ lines }: Block) => lines.flatMap(({ box }) => box ?? []);
const outlineOf = (block: Block) => enclosingBox(boxesOf(block));

type Props = { pages: Page[]; blocks: Block[]; onToggle(id: number): void };

/** The outlines are a shortcut. The list below does the same with full-size, labelled controls. */
export function OutlinedPhoto({ pages, blocks, onToggle }: Props) {
  const { t } = useTranslator();
  const { size, onLayout } = useSize();
  const [index, turnTo] = useState(0);
  const photo = pages[index];
  const outlined = blocks
    .map((block) => ({ ...block, lines: block.lines.filter(({ page = 0 }) => page === index) }))
    .filter((block) => boxesOf(block).length > 0);

  return (
    <>
      <View onLayout={onLayout} className="h-60 overflow-hidden rounded-lg bg-line">
        {size && photo && (
          <View
            className="absolute"
            style={frameAround(outlined.map(outlineOf), sizeOf(photo), size)}
          >
            <MediaImage
              path={photo.filePath}
              label={t("task.photo")}
              fit="fill"
              className="flex-1"
            />
            {outlined.map((block) => (
              <View key={block.id} aria-hidden style={boxStyle(outlineOf(block))}>
                <Pressable
                  tabIndex={-1}
                  onPress={oncePerDoubleTap(() => onToggle(block.id))}
                  className={`absolute -inset-0.5 rounded-xs ${block.isSelected ? "border-2 border-amber bg-highlight" : "border border-faint border-dashed"}`}
                />
              </View>
            ))}
          </View>
        )}
      </View>
      <PageTurner index={index} count={pages.length} onTurn={turnTo} />
    </>
  );
}
