import "./src/device/hermesGaps";

import { createElement } from "react";

import { registerRootComponent } from "expo";

import { registerClockWork } from "./src/background/clockWork";
import { registerNotificationWork } from "./src/background/notificationWork";
import { registerPlaceWork } from "./src/background/placeWork";
import { registerRefreshWork } from "./src/background/refreshWork";
import { registerWidgetWork } from "./src/background/widgetWork";
import { createDevicePorts } from "./src/device/devicePorts";
import { App } from "./src/launch/App";
import { coreFor } from "./src/launch/coreFor";

const ports = createDevicePorts();

// The system can start these with no screen, so they are registered outside React.
for (const register of [
  registerRefreshWork,
  registerClockWork,
  registerNotificationWork,
  registerPlaceWork,
  registerWidgetWork,
]) {
  register(() => coreFor(ports));
}

registerRootComponent(() => createElement(App, { ports }));
