import assert from "node:assert/strict";

import { type NativeCheck, requireIntentFilter } from "../generatedProjects";

const TYPES = {
  "com.adobe.pdf": "application/pdf",
  "public.comma-separated-values-text": "text/csv",
  "com.apple.ical.ics": "text/calendar",
};

export const check: NativeCheck = ({ infoPlist, manifest, read }) => {
  for (const [uti, mimeType] of Object.entries(TYPES)) {
    const type = `mimeType="${mimeType}"`;
    requireIntentFilter(manifest, ['action.VIEW"', "category.DEFAULT", 'scheme="content"', type]);
    requireIntentFilter(manifest, ['action.SEND"', type]);
    requireIntentFilter(manifest, ['action.SEND_MULTIPLE"', type]);
    assert(JSON.stringify(infoPlist.CFBundleDocumentTypes).includes(uti), `iOS can't open ${uti}`);
  }
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false, "iOS must hand over a copy");
  assert.match(read("ios/expo-sharing-extension/Info.plist"), /ActivationSupportsFile/);
};
