import { registerRootComponent } from "expo";

import { Workbench } from "./panel/Workbench";
import { installDevCamera } from "./phone/devCamera";
import { registerDevPlaceWork } from "./place/devPlaceWork";

installDevCamera();
registerDevPlaceWork();
registerRootComponent(Workbench);
