import { EMPTY_SYSTEM_CALENDAR, createFakeSystemCalendar } from "../../test/fakeSystemCalendar";
import { rememberedState } from "../panel/rememberedState";
import { devPhone } from "../phone/devPhone";

export const useSystemCalendar = rememberedState("systemCalendar", EMPTY_SYSTEM_CALENDAR);

let saving: ReturnType<typeof setTimeout> | undefined;

export const devSystemCalendar = createFakeSystemCalendar(devPhone, {
  initial: useSystemCalendar.getState(),
  // A first sync writes thousands of items in a row, which are stored and drawn together.
  onChange(state) {
    clearTimeout(saving);
    saving = setTimeout(() => useSystemCalendar.setState(state));
  },
});
