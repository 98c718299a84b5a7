/** Upload 4 of version 1.2.3 is 1 02 03 004, so a later version or upload has a higher number. */
function buildNumber(version, upload) {
  const parts = /^(\d{1,2})\.(\d{1,2})\.(\d{1,2})$/.exec(version);
  if (!parts) throw new Error(`The version must be three numbers up to 99, not "${version}"`);
  if (!/^\d{1,3}$/.test(upload))
    throw new Error(`UPLOAD_NUMBER must be a number from 0 to 999, not "${upload}"`);
  const [major, minor, patch] = parts.slice(1).map(Number);
  return major * 1e7 + minor * 1e5 + patch * 1e3 + Number(upload);
}

/** A store takes each number once. List this before the plugins that make extensions, which copy it. */
module.exports = (config) => {
  const number = buildNumber(config.version, process.env.UPLOAD_NUMBER || "0");
  config.ios.buildNumber = String(number);
  config.android.versionCode = number;
  return config;
};
