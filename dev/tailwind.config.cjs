module.exports = {
  ...require("@apps/mobile/tailwind.config.cjs"),
  // Otherwise every element gets fifty variables, which doubles the browser's work on styles.
  experimental: { optimizeUniversalDefaults: true },
};
