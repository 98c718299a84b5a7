import Inbox from "lucide-react-native/icons/inbox";
import ListIcon from "lucide-react-native/icons/list";
import { View } from "react-native";

import { useListColor } from "../pro/useListColor";

export function ListBadge({ list }: { list: { colorHex: string; isInbox?: boolean } }) {
  const { fill, onFill } = useListColor(list.colorHex);
  const Glyph = list.isInbox ? Inbox : ListIcon;
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-md"
      style={{ backgroundColor: fill }}
    >
      <Glyph color={onFill} size={20} />
    </View>
  );
}
