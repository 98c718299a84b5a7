import { EMPTY_ORGANIZER, createFakeOrganizer } from "../../test/fakeOrganizer";
import { rememberedState } from "../panel/rememberedState";
import { devPhone } from "../phone/devPhone";

export const useOrganizer = rememberedState("organizer", EMPTY_ORGANIZER);

let saving: ReturnType<typeof setTimeout> | undefined;

export const devOrganizer = createFakeOrganizer(devPhone, {
  initial: useOrganizer.getState(),
  // A first sync writes thousands of items in a row, which are stored and drawn together.
  onChange(state) {
    clearTimeout(saving);
    saving = setTimeout(() => useOrganizer.setState(state));
  },
});
