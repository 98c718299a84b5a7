const { mkdirSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const everything = (rule, attributes = "") =>
  DOMAINS.map((domain) => `<${rule} domain="${domain}" path="." ${attributes}/>`).join("\n");
const element = (name, ...children) => [`<${name}>`, ...children, `</${name}>`].join("\n");

// `allowBackup="false"` would also stop the transfer to a new phone, so the two are told apart here.
const RULES = {
  // Android 12 and later. A section with no rules takes everything.
  "xml/data_extraction_rules.xml": element(
    "data-extraction-rules",
    element("cloud-backup", everything("exclude")),
    element("device-transfer"),
  ),
  // Android 9 to 11.
  "xml-v28/backup_rules.xml": element(
    "full-backup-content",
    everything("include", 'requireFlags="deviceToDeviceTransfer" '),
  ),
  // Older versions have one rule for both, so they get neither.
  "xml/backup_rules.xml": element("full-backup-content", everything("exclude")),
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      for (const [name, xml] of Object.entries(RULES)) {
        const path = join(mod.modRequest.platformProjectRoot, "app/src/main/res", name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);

/** Keeps the app's data out of Android's cloud backup, and in its phone-to-phone transfer. */
module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return mod;
  });
