import { useEffect, useState } from "react";

import type { DoneTask } from "@packages/core/queries/review/weekQuery";
import { Image } from "expo-image";
import { View } from "react-native";

import { Text } from "../../components/common/Text";
import { TickBox } from "../../components/task/TickBox";
import { useMediaUri } from "../../hooks/useMediaUri";
import { useTranslator } from "../../hooks/useTranslator";
import { TitleTile } from "./TitleTile";

type Props = { task: DoneTask; onPhotoSettled(taskId: string): void };

/** The photo is cropped by its frame, because a browser's snapshot ignores `contentFit`. */
function CroppedPhoto({ path, task: { id, title }, onPhotoSettled }: Props & { path: string }) {
  const { uri, onDamaged } = useMediaUri(path);
  const [shape, setShape] = useState(1);
  const isMissing = uri === null;
  useEffect(() => {
    if (isMissing) onPhotoSettled(id);
  }, [isMissing, id, onPhotoSettled]);

  if (isMissing) return <TickBox isTicked />;
  return (
    <Image
      source={uri}
      accessibilityLabel={title}
      allowDownscaling={false}
      onLoad={({ source }) => {
        setShape(source.width / source.height);
        onPhotoSettled(id);
      }}
      onError={onDamaged}
      style={{ width: `${100 * Math.max(1, shape)}%`, aspectRatio: shape, position: "absolute" }}
    />
  );
}

export function PosterTile(props: Props) {
  const { formats } = useTranslator();
  const { title, thumbnailPath, date } = props.task;
  const day = (
    <Text size="caption" weight="semibold" maxFontSizeMultiplier={1}>
      {formats.date(date, "weekdayShort")}
    </Text>
  );
  return thumbnailPath ? (
    <View className="w-1/3 p-1">
      <View className="aspect-square items-center justify-center overflow-hidden rounded-md bg-page">
        <CroppedPhoto path={thumbnailPath} {...props} />
        <View className="absolute top-1.5 right-1.5 rounded-full bg-card px-1.5">{day}</View>
      </View>
    </View>
  ) : (
    <View className="w-full px-1 py-0.5">
      <TitleTile title={title}>{day}</TitleTile>
    </View>
  );
}
