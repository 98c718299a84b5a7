import { z } from "zod";

import { defineSetting } from "../settings/setting";

/** Holds `RunDays`. */
export const runDaysSetting = defineSetting("runDays", () => z.array(z.int()), []);
