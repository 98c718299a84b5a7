import { openCore } from "@packages/core/openCore";
import { exportBackup } from "@packages/core/services/backup/exportBackup";
import { restoreBackup } from "@packages/core/services/backup/restoreBackup";
import { stageBackup } from "@packages/core/services/backup/stageBackup";

import { createNodeFiles } from "../../test/nodeFiles";
import { createTestPorts } from "../../test/testPorts";
import { millisecondsFor } from "../bench/measure";

// Exports from the phone in a folder, or imports a zip into it. The benchmark runs this in a
// process of its own, so that no earlier work has already grown the memory that it measures.
const [rounds, phoneFolder = "", zipPath] = process.argv.slice(2);
const core = await openCore(createTestPorts(phoneFolder));

const idle = process.memoryUsage.rss();
let peak = idle;
const sample = () => {
  peak = Math.max(peak, process.memoryUsage.rss());
};
const milliseconds = await millisecondsFor(async () => {
  for (let round = 0; round < Number(rounds); round++) {
    const zip = zipPath && (await createNodeFiles("").openReader(zipPath));
    if (zip) await restoreBackup(core, await stageBackup(core, zip, sample), sample);
    else await exportBackup(core, sample);
  }
});
sample();
console.log(JSON.stringify({ seconds: milliseconds / 1000, addedMiB: (peak - idle) / 2 ** 20 }));
