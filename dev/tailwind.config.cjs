const phone = require("@apps/mobile/tailwind.config.cjs");

// Tailwind's defaults for every element, which phones don't get, triple the browser's work on styles.
module.exports = {
  ...phone,
  corePlugins: { ...phone.corePlugins, preflight: false },
  experimental: { optimizeUniversalDefaults: true },
};
