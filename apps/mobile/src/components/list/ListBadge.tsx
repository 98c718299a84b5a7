import Inbox from "lucide-react-native/icons/inbox";
import { View } from "react-native";

import { RowGlyph } from "../common/RowGlyph";
import { useListColor } from "../pro/useListColor";

export function ListBadge({ list }: { list: { colorHex: string; isInbox?: boolean } }) {
  const { fill, onFill } = useListColor(list.colorHex);
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-md"
      style={{ backgroundColor: fill }}
    >
      {list.isInbox ? (
        <Inbox color={onFill} size={20} />
      ) : (
        <RowGlyph name="list" color={onFill} size={20} />
      )}
    </View>
  );
}
