import type { LucideIcon } from "lucide-react-native";

import type { ColorToken } from "../../theme/Theme";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";

type Props = Omit<TapProps, "children"> & {
  icon: LucideIcon;
  label: string;
  tone?: ColorToken;
};

export const IconButton = ({ icon, label, tone, className = "", ...props }: Props) => (
  <Tap
    aria-label={label}
    className={`items-center justify-center rounded-full ${className}`}
    {...props}
  >
    <Icon as={icon} tone={tone} size={22} />
  </Tap>
);
