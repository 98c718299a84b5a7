import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openCore } from "@packages/core/openCore";
import { exportBackup } from "@packages/core/services/backup/exportBackup";

import app from "../../apps/mobile/app.json";
import { addHousehold } from "../../test/backup/household";
import { createTestPorts } from "../../test/testPorts";

// Saves a database and a backup as this version writes them, for later versions' tests to open.
const target = `test/backup/fixtures/${app.expo.version}`;
const phone = mkdtempSync(join(tmpdir(), "shuttertick-"));
const ports = createTestPorts(phone);
const core = await openCore(ports);
await addHousehold(core);
await exportBackup(core);
await core.store.close();

cpSync(join(phone, "shuttertick.db"), `${target}/shuttertick.db`);
for (const { path } of ports.sharing.shared)
  cpSync(join(phone, "documents", path), `${target}/backup.zip`);
rmSync(phone, { recursive: true });
console.log(`Wrote ${target}`);
