import type { RefObject } from "react";

import { Platform, type View } from "react-native";
import { type CaptureOptions, captureRef } from "react-native-view-shot";

/** The address of a temporary image of a view. A browser has no temporary files, and warns. */
export const pictureOf = (view: RefObject<View | null>, options: CaptureOptions) =>
  captureRef(view, { result: Platform.OS === "web" ? "data-uri" : "tmpfile", ...options });
