import { useEffect, useRef, useState } from "react";

import { refusal } from "@packages/core/lib/refusal";
import type { Mark } from "@packages/domain/markup/markupSchema";
import type { ImageFile } from "@packages/platform/photos";
import { Image } from "expo-image";
import { PixelRatio, StyleSheet, View } from "react-native";
import { releaseCapture } from "react-native-view-shot";

import { pictureOf } from "../../components/photo/pictureOf";
import { MarkLayer } from "./MarkLayer";

export type Flattening = { resolve(uri: string): void; reject(error: unknown): void };

type Props = { photo: ImageFile; marks: Mark[]; flattening: Flattening };

/**
 * Lays the photo and its marks out behind the editor, pixel for pixel, and takes a picture of them.
 * The picture's file lasts as long as this is rendered.
 */
export function FlatCopy({ photo, marks, flattening: { resolve, reject } }: Props) {
  const view = useRef<View>(null);
  const size = { width: photo.width / PixelRatio.get(), height: photo.height / PixelRatio.get() };
  const [isDisplayed, setIsDisplayed] = useState(false);

  useEffect(() => {
    if (!isDisplayed) return;
    // iOS's other way to draw a view gives a blank picture when the view is larger than the screen.
    const picture = pictureOf(view, { format: "jpg", quality: 1, useRenderInContext: true });
    picture.then(resolve, reject);
    return () => void picture.then(releaseCapture, reject);
  }, [isDisplayed, resolve, reject]);

  return (
    <View ref={view} aria-hidden collapsable={false} className="absolute" style={size}>
      <Image
        source={photo.uri}
        contentFit="fill"
        cachePolicy="none"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
        onDisplay={() => setIsDisplayed(true)}
        onError={() => reject(refusal("common.photoMissing"))}
      />
      <MarkLayer photo={photo} size={size} marks={marks} />
    </View>
  );
}
