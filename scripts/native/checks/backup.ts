import assert from "node:assert/strict";

import { checkZipOnPhone } from "../../backup/checkZipOnPhone";
import type { NativeCheck } from "../generatedProjects";

// The database and the media are both in the "file" domain.
export const check: NativeCheck = async ({ manifest, read }) => {
  const rules = (name: string) => read(`android/app/src/main/res/${name}.xml`);
  assert.match(manifest, /android:allowBackup="true"/, "Phone-to-phone transfer is off");
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /android:fullBackupContent="@xml\/backup_rules"/);
  assert.match(
    rules("xml/data_extraction_rules"),
    /<exclude domain="file" path="\.".*<\/cloud-backup>\s*<device-transfer>\s*<\/device-transfer>/s,
  );
  assert.match(
    rules("xml-v28/backup_rules"),
    /<include domain="file" path="\." requireFlags="deviceToDeviceTransfer"/,
  );
  assert.match(rules("xml/backup_rules"), /<exclude domain="file" path="\."/);

  await checkZipOnPhone();
};
