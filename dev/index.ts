import { registerRootComponent } from "expo";

import { Workbench } from "./panel/Workbench";
import { installDevCamera } from "./phone/devCamera";

installDevCamera();
registerRootComponent(Workbench);
