import { useRef, useState } from "react";

import { removePlace, setPlace } from "@packages/core/commands/place/placeCommands";
import { describeFailure } from "@packages/core/lib/refusal";
import { findPlace } from "@packages/core/rows/place/placeRows";
import { locatePhone } from "@packages/core/services/place/locatePhone";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";
import { readCoordinates, writeCoordinates } from "@packages/domain/place/coordinates";
import { type Place, placeSchema } from "@packages/domain/place/placeSchema";

import { useCore } from "../../hooks/useCore";
import { useBusyRun, useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet, useUnsavedSheet } from "../../state/sheets";
import { showUndo } from "../../state/toast";
import { confirm } from "../common/confirm";
import { usePro } from "../pro/usePro";
import { agreesToLocationUse } from "./locationDisclosure";
import { useActivation } from "./useActivation";

// A less accurate position, such as "approximate location" gives, would put the geofence in the
// wrong spot.
const ACCURACY_MAX_M = 200;

type Form = Pick<Place, "on" | "radiusM" | "label"> & { coordinates: string };

const EMPTY: Form = { on: "arrive", radiusM: 200, label: "", coordinates: "" };
const formOf = (place: Place): Form => ({ ...place, coordinates: writeCoordinates(place) });

export type PlaceForm = ReturnType<typeof usePlaceForm>;

export function usePlaceForm(taskId: string, saved?: Place) {
  const core = useCore();
  const { t, region } = useTranslator();
  const { isPro } = usePro();
  const activate = useActivation();
  const locating = useBusyRun();
  const run = useSingleRun();
  const [initial] = useState(saved ? formOf(saved) : EMPTY);
  const [form, setForm] = useState(initial);
  useUnsavedSheet(form !== initial);
  const [hasTried, setHasTried] = useState(false);
  const [notLocated, setNotLocated] = useState<"denied" | "unavailable" | "vague">();
  const wantsPosition = useRef(false);

  const position = readCoordinates(form.coordinates, region.tag);
  const problem = typeof position === "string" && (form.coordinates.trim() ? position : "nowhere");
  const labelError = placeSchema.shape.label.safeParse(form.label).error;

  function change(patch: Partial<Form>) {
    if (patch.coordinates !== undefined) {
      wantsPosition.current = false;
      setNotLocated(undefined);
    }
    setForm((before) => ({ ...before, ...patch }));
  }

  async function locate() {
    wantsPosition.current = true;
    setNotLocated(undefined);
    if (!(await agreesToLocationUse(core.ports.permissions))) return;
    const here = await locatePhone(core);
    if (!wantsPosition.current) return;
    if (typeof here === "string") setNotLocated(here);
    else if (here.accuracyM > ACCURACY_MAX_M) setNotLocated("vague");
    else change({ coordinates: writeCoordinates(here) });
  }

  async function save() {
    setHasTried(true);
    if (typeof position === "string" || labelError) return;
    await core.store.write((tx) => setPlace(tx, taskId, { ...form, ...position }));
    closeSheet();
    await activate();
  }

  async function remove(place: Place) {
    // Without Pro it can't be put back, so there is a question in place of Undo.
    const question = {
      title: t("place.removeTitle"),
      body: t("place.removeBody", { label: place.label }),
      confirmLabel: t("common.remove"),
    };
    closeSheet();
    if (!isPro && !(await confirm(question))) return;
    await core.store.write((tx) => removePlace(tx, taskId));
    if (!isPro) return;
    showUndo(
      t("place.removed"),
      undoUnlessChanged(
        core.store,
        (db) => findPlace(db, taskId),
        (tx) => setPlace(tx, taskId, place),
      ),
    );
  }

  return {
    ...form,
    isReadOnly: isPro === false,
    isLocating: locating.isBusy,
    notLocated,
    coordinatesError: hasTried && problem ? t(`place.${problem}`) : undefined,
    labelError: hasTried && labelError ? describeFailure(labelError, t) : undefined,
    change,
    takeRecent: (place: Place) => change({ ...formOf(place), on: form.on }),
    locate: () => locating.run(locate),
    save: () => run(save),
    remove: saved && (() => run(() => remove(saved))),
  };
}
