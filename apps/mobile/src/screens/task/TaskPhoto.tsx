import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import { View } from "react-native";

import { MarkupButton } from "../../components/markup/MarkupButton";
import { MarkedPhoto } from "../../components/photo/MarkedPhoto";

export const TaskPhoto = ({ photo, readOnly }: { photo: Attachment; readOnly: boolean }) => (
  <View className="flex-1">
    <MarkedPhoto photo={photo} className="h-48 rounded-lg" />
    <View className="absolute right-2 bottom-1 max-w-[90%]">
      {!readOnly && <MarkupButton photo={photo} />}
    </View>
  </View>
);
