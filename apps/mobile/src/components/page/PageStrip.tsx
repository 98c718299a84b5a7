import { type ReactNode, useDeferredValue, useRef } from "react";

import type { Page } from "@packages/domain/attachment/page";
import Plus from "lucide-react-native/icons/plus";
import { ScrollView, View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "../common/Icon";
import { MediaImage } from "../common/MediaImage";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { frameFromTop } from "../photo/photoLayout";

const TILE = { width: 128, height: 170 };
const SCREENFUL = 4;

type Props = {
  pages: Page[];
  onOpen(index: number): void;
  onAdd?(): void;
  /** Drawn over a page, in a view that has the photo's size. */
  overlayOf?(index: number): ReactNode;
};

/** Several pages side by side. Only thumbnails are loaded, so thirty take little memory. */
export function PageStrip({ pages, onOpen, onAdd, overlayOf }: Props) {
  const { t } = useTranslator();
  const scroller = useRef<ScrollView>(null);
  const shownCount = useRef(pages.length);
  // The pages out of sight are drawn once the screen shows.
  const drawnCount = useDeferredValue(Number.POSITIVE_INFINITY, SCREENFUL);

  function showAddedPage() {
    if (pages.length > shownCount.current) scroller.current?.scrollToEnd();
    shownCount.current = pages.length;
  }

  return (
    <View className="flex-row gap-2">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showAddedPage}
        className="shrink grow-0 rounded-md"
        contentContainerClassName="gap-2"
      >
        {pages
          .slice(0, drawnCount)
          .map(({ id, thumbnailPath, markedThumbnailPath, width, height }, index) => (
            <Tap
              key={id}
              aria-label={t("page.view", { number: index + 1 })}
              onPress={() => onOpen(index)}
              className="overflow-hidden rounded-md bg-line"
            >
              <View style={TILE}>
                {thumbnailPath && width && height ? (
                  <View className="absolute" style={frameFromTop(0, { width, height }, TILE)}>
                    <MediaImage
                      path={markedThumbnailPath ?? thumbnailPath}
                      label={t("task.photo")}
                      className="flex-1"
                    />
                    {overlayOf?.(index)}
                  </View>
                ) : null}
              </View>
              <View className="absolute bottom-1.5 left-1.5 rounded-full bg-scrim px-2">
                <Text size="caption" weight="medium" tone="on-night" maxFontSizeMultiplier={1.3}>
                  {`${index + 1}/${pages.length}`}
                </Text>
              </View>
            </Tap>
          ))}
      </ScrollView>
      {onAdd && (
        <Tap
          onPress={onAdd}
          className="w-20 grow items-center justify-center gap-1 rounded-md border border-faint border-dashed"
        >
          <Icon as={Plus} tone="accent" />
          <Text
            size="detail"
            weight="medium"
            tone="accent"
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {t("page.add")}
          </Text>
        </Tap>
      )}
    </View>
  );
}
