import { readRecentPlaces } from "@packages/core/queries/place/placeQueries";
import { writeCoordinates } from "@packages/domain/place/coordinates";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePermission } from "../../hooks/usePermission";
import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Chip, Chips } from "../common/Chip";
import { Field } from "../common/Field";
import type { PlaceForm } from "./usePlaceForm";

/** The three ways to say where: here, a recent place, or coordinates. */
export function PlaceWhere({ form }: { form: PlaceForm }) {
  const { t } = useTranslator();
  const recent = useLiveQuery(readRecentPlaces) ?? [];
  const { openSettings } = usePermission("location");
  const toSettings = { label: t("common.openSettings"), onPress: openSettings };

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t("place.here")}
        isBusy={form.isLocating}
        onPress={form.locate}
      />
      {form.notLocated && (
        <Banner
          icon={LocateOff}
          message={t(`place.notLocated.${form.notLocated}`)}
          action={form.notLocated === "unavailable" ? undefined : toSettings}
        />
      )}
      {recent.length > 0 && (
        <Chips role="radiogroup" aria-label={t("place.recent")} className="-my-1">
          {recent.map((place) => (
            <Chip
              key={place.label}
              icon={MapPin}
              label={place.label}
              isChosen={place.label === form.label && writeCoordinates(place) === form.coordinates}
              onPress={() => form.takeRecent(place)}
            />
          ))}
        </Chips>
      )}
      <Field
        label={t("place.coordinates")}
        placeholder={t("place.coordinatesExample")}
        value={form.coordinates}
        error={form.coordinatesError}
        onChangeText={(coordinates) => form.change({ coordinates })}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}
