import type { PermissionKind } from "@packages/platform/permissions";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import Mic from "lucide-react-native/icons/mic";
import Speech from "lucide-react-native/icons/speech";

import { Row } from "../../components/common/Row";
import { agreesToLocationUse } from "../../components/place/locationDisclosure";
import { useCore } from "../../hooks/useCore";
import { usePermission } from "../../hooks/usePermission";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";

const ICONS: Record<PermissionKind, LucideIcon> = {
  camera: Camera,
  notifications: Bell,
  microphone: Mic,
  speech: Speech,
  location: MapPin,
  calendar: Calendar,
  reminders: ListChecks,
};

function PermissionRow({ kind }: { kind: PermissionKind }) {
  const { t } = useTranslator();
  const { permissions } = useCore().ports;
  const { state, request, openSettings } = usePermission(kind);
  async function ask() {
    if (kind !== "location" || (await agreesToLocationUse(permissions))) await request();
  }
  // The system's settings list a permission only once it has been asked for.
  const change = state === "unasked" ? () => attempt(ask) : openSettings;
  return (
    <Row
      icon={ICONS[kind]}
      label={t(`settings.permission.${kind}`)}
      value={state && t(`settings.state.${state}`)}
      valueTone={state === "denied" ? "danger" : "muted"}
      onPress={state === "unavailable" ? undefined : change}
    />
  );
}

export const PermissionRows = () =>
  (Object.keys(ICONS) as PermissionKind[]).map((kind) => <PermissionRow key={kind} kind={kind} />);
