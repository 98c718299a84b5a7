import { AT_HOME, createFakeGeofences } from "../../test/fakeGeofences";
import { rememberedState } from "../panel/rememberedState";
import { devPhone } from "../phone/devPhone";

export const useWhereabouts = rememberedState("geofences", AT_HOME);

export const devGeofences = createFakeGeofences(devPhone, {
  initial: useWhereabouts.getState(),
  onChange: (state) => void useWhereabouts.setState(state),
});
