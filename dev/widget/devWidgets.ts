import { EMPTY_WIDGET_STATE, createFakeWidgets } from "../../test/fakeWidgets";
import { rememberedState } from "../panel/rememberedState";
import { devPhone } from "../phone/devPhone";
import { devNotifier } from "../reminder/devNotifier";

export const useWidgetState = rememberedState("widgets", EMPTY_WIDGET_STATE);

/** While this is set the surfaces are on their own, as they are when the app doesn't run. */
export const useCutOff = rememberedState("widgets-cut-off", { isCutOff: false });

const surfaces = createFakeWidgets(devPhone, devNotifier, {
  initial: useWidgetState.getState(),
  onChange: (state) => useWidgetState.setState(state),
});

export const devWidgets: typeof surfaces = {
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
