import { EMPTY_GLANCE_STATE, createFakeGlance } from "../../test/fakeGlance";
import { rememberedState } from "../panel/rememberedState";
import { devPhone } from "../phone/devPhone";
import { devNotifier } from "../reminder/devNotifier";

export const useGlanceState = rememberedState("glance", EMPTY_GLANCE_STATE);

/** While this is set the surfaces are on their own, as they are when the app doesn't run. */
export const useCutOff = rememberedState("glance-cut-off", { isCutOff: false });

const surfaces = createFakeGlance(devPhone, devNotifier, {
  initial: useGlanceState.getState(),
  onChange: (state) => useGlanceState.setState(state),
});

export const devGlance: typeof surfaces = {
  ...surfaces,
  inbox: async () => (useCutOff.getState().isCutOff ? {} : surfaces.inbox()),
  async publish(snapshots) {
    if (!useCutOff.getState().isCutOff) await surfaces.publish(snapshots);
  },
};

export function cutOff(isCutOff: boolean): void {
  useCutOff.setState({ isCutOff });
  // Wakes the reconciler.
  surfaces.deliver({});
}
