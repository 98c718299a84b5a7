import { type Place, RADIUS_MAX, RADIUS_MIN } from "@packages/domain/place/placeSchema";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { useWording } from "../../hooks/useWording";
import { Chip, Chips } from "../common/Chip";
import { Field } from "../common/Field";
import { IconButton } from "../common/IconButton";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { closeSheet } from "../common/sheets";
import { Text } from "../common/Text";
import { ReadOnlyBanner } from "../pro/ReadOnlyBanner";
import { PlaceWhere } from "./PlaceWhere";
import { usePlaceForm } from "./usePlaceForm";

const RADIUS_STEP = 100;
const DIRECTIONS = [
  { on: "arrive", icon: LogIn },
  { on: "leave", icon: LogOut },
] as const;

export function PlaceSheet({ taskId, saved }: { taskId: string; saved?: Place }) {
  const { t } = useWording();
  const form = usePlaceForm(taskId, saved);
  const { label, radiusM, change } = form;
  const radius = t("place.metres", { metres: radiusM });

  if (form.isReadOnly)
    return (
      <Sheet title={t("place.title")}>
        <Rows>
          <Row
            label={t(`place.summary.${form.on}`, { label })}
            value={radius}
            detail={form.coordinates}
          />
        </Rows>
        <ReadOnlyBanner feature="places" />
        <SheetButtons label={t("common.close")} onPress={closeSheet} onRemove={form.remove} />
      </Sheet>
    );
  return (
    <Sheet title={t("place.title")}>
      <Chips role="radiogroup" aria-label={t("place.when")} className="-my-1">
        {DIRECTIONS.map(({ on, icon }) => (
          <Chip
            key={on}
            icon={icon}
            label={t(`place.${on}`)}
            isChosen={on === form.on}
            onPress={() => change({ on })}
          />
        ))}
      </Chips>
      <PlaceWhere form={form} />
      <Field
        label={t("place.label")}
        placeholder={t("place.labelExample")}
        value={label}
        error={form.labelError}
        onChangeText={(text) => change({ label: text })}
      />
      <View className="flex-row flex-wrap items-center gap-1">
        <Text className="grow">{t("place.radius")}</Text>
        <IconButton
          icon={Minus}
          isRepeatable
          label={t("place.smaller")}
          disabled={radiusM - RADIUS_STEP < RADIUS_MIN}
          onPress={() => change({ radiusM: radiusM - RADIUS_STEP })}
          className="border border-line"
        />
        <Text weight="semibold" aria-live="polite" className="min-w-20 text-center">
          {radius}
        </Text>
        <IconButton
          icon={Plus}
          isRepeatable
          label={t("place.larger")}
          disabled={radiusM + RADIUS_STEP > RADIUS_MAX}
          onPress={() => change({ radiusM: radiusM + RADIUS_STEP })}
          className="border border-line"
        />
      </View>
      <SheetButtons label={t("place.save")} onPress={form.save} onRemove={form.remove} />
    </Sheet>
  );
}
