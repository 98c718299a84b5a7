module.exports = require("@apps/mobile/tailwind.config.cjs");
