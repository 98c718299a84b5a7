const { withPlugins } = require("expo/config-plugins");

const LANGUAGES = Object.keys(require("@packages/domain/text/languageList.json"));

/** English is what the native code and the permissions' own plugins are written in. */
const TRANSLATED = LANGUAGES.filter((language) => language !== "en");

module.exports = (config) => {
  config.locales = Object.fromEntries(
    TRANSLATED.map((language) => [
      language,
      require(`@packages/i18n/locales/${language}/permissions.json`),
    ]),
  );
  return withPlugins(config, [["expo-localization", { supportedLocales: LANGUAGES }]]);
};
