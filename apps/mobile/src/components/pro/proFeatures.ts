import type { ProFeature } from "@packages/core/queries/pro/proGate";
import type { LucideIcon } from "lucide-react-native";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import MapPin from "lucide-react-native/icons/map-pin";
import Palette from "lucide-react-native/icons/palette";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Scissors from "lucide-react-native/icons/scissors";
import Target from "lucide-react-native/icons/target";
import Watch from "lucide-react-native/icons/watch";

export const PRO_FEATURES: { name: ProFeature; icon: LucideIcon }[] = [
  { name: "split", icon: Scissors },
  { name: "sync", icon: RefreshCw },
  { name: "places", icon: MapPin },
  { name: "focus", icon: Target },
  { name: "templates", icon: CopyPlus },
  { name: "liveToday", icon: Watch },
  { name: "customise", icon: Palette },
];
