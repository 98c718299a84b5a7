import type { Excerpt } from "@packages/core/search/describeMatches";
import AudioLines from "lucide-react-native/icons/audio-lines";
import ScanText from "lucide-react-native/icons/scan-text";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { View } from "react-native";

import { useWording } from "../../hooks/useWording";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { MarkedText } from "./MarkedText";

const ICONS = { notes: StickyNote, photo: ScanText, proofPhoto: ScanText, voiceMemo: AudioLines };

export function ExcerptLine({ excerpt: { source, pieces } }: { excerpt: Excerpt }) {
  const { t } = useWording();
  return (
    <View className="mt-1 flex-row gap-1.5">
      <View role="img" aria-label={t(`search.foundIn.${source}`)} className="pt-0.5">
        <Icon as={ICONS[source]} tone="muted" size={16} />
      </View>
      <Text size="detail" tone="muted" numberOfLines={2} className="flex-1">
        <MarkedText pieces={pieces} />
      </Text>
    </View>
  );
}
