import { randomFillSync } from "node:crypto";

import { expoModule } from "../host/define";
import { SharedObject } from "../host/expoClasses";

class Unused extends SharedObject {}

export default [
  expoModule("ExpoCrypto", () => ({
    getRandomValues: (array: Uint8Array) => void randomFillSync(array),
  })),
  // The library's JavaScript extends these as it loads.
  expoModule("ExpoCryptoAES", () => ({ EncryptionKey: Unused, SealedData: Unused })),
];
