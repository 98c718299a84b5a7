import { requireNativeModule } from "expo";

type OrganizerChanges = {
  /** On Android, listen only once the calendar permission is granted. */
  addListener(event: "onChange", listener: () => void): { remove(): void };
};

export const organizerChanges = () => requireNativeModule<OrganizerChanges>("OrganizerChanges");
