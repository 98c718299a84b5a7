import { memo } from "react";

import { Image, type ImageContentFit } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View } from "react-native";

import { useMediaUri } from "../../hooks/useMediaUri";
import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  path: string;
  label: string;
  fit?: ImageContentFit;
  /** Which part a crop keeps. */
  position?: "center" | "top";
  /** Whether its pixels stay in memory after it has left the screen. */
  isCached?: boolean;
  /** For zooming. Otherwise a phone keeps only as many pixels as the view has. */
  isFullSize?: boolean;
  className?: string;
};

/** A stored photo. Its classes give it a size. */
export const MediaImage = memo(function MediaImage({
  path,
  label,
  fit = "cover",
  position,
  isCached = true,
  isFullSize = false,
  className = "",
}: Props) {
  const { t } = useTranslator();
  const { uri, onDamaged } = useMediaUri(path);
  return (
    <View
      className={`items-center justify-center overflow-hidden ${fit === "cover" ? "bg-line" : ""} ${className}`}
    >
      {uri ? (
        <Image
          source={uri}
          recyclingKey={path}
          cachePolicy={isCached ? "memory" : "none"}
          allowDownscaling={!isFullSize}
          accessibilityLabel={label}
          contentFit={fit}
          contentPosition={position}
          draggable={false}
          onError={onDamaged}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <View role="img" aria-label={t("common.photoMissing")} className="items-center gap-2">
          <Icon as={ImageOff} tone="muted" />
          {fit === "contain" && (
            <Text tone="muted" className="px-4 text-center">
              {t("common.photoMissing")}
            </Text>
          )}
        </View>
      )}
    </View>
  );
});
