import { type Place, RADIUS_MAX, RADIUS_MIN } from "@packages/domain/place/placeSchema";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { Field } from "../common/Field";
import { Row, Rows } from "../common/Row";
import { Segments } from "../common/Segments";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { Stepper } from "../common/Stepper";
import { Text } from "../common/Text";
import { ReadOnlyBanner } from "../pro/ReadOnlyBanner";
import { PlaceWhere } from "./PlaceWhere";
import { usePlaceForm } from "./usePlaceForm";

const RADIUS_STEP = 100;

export function PlaceSheet({ taskId, saved }: { taskId: string; saved?: Place }) {
  const { t } = useTranslator();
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
      <Segments
        label={t("place.when")}
        options={["arrive", "leave"]}
        value={form.on}
        describe={(on) => t(`place.${on}`)}
        onChange={(on) => change({ on })}
      />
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
        <Stepper
          down={{
            label: t("place.smaller"),
            disabled: radiusM - RADIUS_STEP < RADIUS_MIN,
            onPress: () => change({ radiusM: radiusM - RADIUS_STEP }),
          }}
          up={{
            label: t("place.larger"),
            disabled: radiusM + RADIUS_STEP > RADIUS_MAX,
            onPress: () => change({ radiusM: radiusM + RADIUS_STEP }),
          }}
        >
          <Text weight="semibold" aria-live="polite" className="min-w-20 text-center">
            {radius}
          </Text>
        </Stepper>
      </View>
      <SheetButtons label={t("place.save")} onPress={form.save} onRemove={form.remove} />
    </Sheet>
  );
}
