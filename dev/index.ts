import { i18n } from "@packages/i18n/translate";
import { registerRootComponent } from "expo";
import { AccessibilityInfo } from "react-native";

import { Workbench } from "./panel/Workbench";
import { installDevCamera } from "./phone/devCamera";
import { installQuickSnapshots } from "./phone/quickSnapshots";
import { registerDevPlaceWork } from "./place/devPlaceWork";

// Screen readers and hyphenation go by the page's language.
i18n.on("languageChanged", (language) => document.documentElement.setAttribute("lang", language));
// A browser drops what a phone's screen reader would be told to say.
AccessibilityInfo.announceForAccessibility = (text) => console.info(`Spoken: ${text}`);
installDevCamera();
installQuickSnapshots();
registerDevPlaceWork();
registerRootComponent(Workbench);
