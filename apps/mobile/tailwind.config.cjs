const { join } = require("node:path");

const palette = require("./src/theme/palette.json");

const isPhone = ["ios", "android"].includes(process.env.NATIVEWIND_OS);
// `--max-scale` is what `maxFontSizeMultiplier` is on a phone. `Text` sets it.
const rem = (points) =>
  isPhone ? `${points / 16}rem` : `min(${points / 16}rem, ${points}px * var(--max-scale, 99))`;
const type = (size, lineHeight) => [rem(size), rem(lineHeight)];
// In points, so that large text grows the words and not the gaps.
const spacing = Object.fromEntries(
  Array.from({ length: 193 }, (_, half) => [half / 2, `${half * 2}px`]),
);
// NativeWind's own shadows are an elevation on Android, which lifts a view over its later siblings,
// and on iOS `overflow-hidden` cuts them off. React Native's `boxShadow` draws as a browser does.
const shadow = (value) => (isPhone ? { "-rn-box-shadow": `"${value}"` } : { boxShadow: value });

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight of Outfit is a family of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(palette.light).map((token) => [token, `var(--${token})`])),
    },
    spacing: { px: "1px", ...spacing },
    borderRadius: {
      none: "0px",
      xs: "4px",
      sm: "8px",
      md: "12px",
      lg: "16px",
      xl: "24px",
      full: "9999px",
    },
    fontFamily: {
      regular: "Outfit_400Regular",
      medium: "Outfit_500Medium",
      semibold: "Outfit_600SemiBold",
      bold: "Outfit_700Bold",
    },
    fontSize: {
      figure: type(48, 52),
      title: type(30, 38),
      heading: type(22, 28),
      body: type(16, 22),
      detail: type(14, 20),
      caption: type(12, 16),
    },
    extend: {
      maxWidth: { content: "768px" },
    },
  },
  plugins: [
    ({ addUtilities }) =>
      addUtilities({
        ".shadow-soft": shadow("0 1px 3px rgba(28, 25, 23, 0.08)"),
        ".shadow-raised": shadow("0 4px 14px rgba(28, 25, 23, 0.2)"),
      }),
  ],
};
