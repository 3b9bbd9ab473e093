import type { Config } from "tailwindcss";
import { colors, fonts, textSizes } from "./theme/tokens";

export default {
  content: ["./app/**/*.tsx", "./component/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Otherwise every element of the web build carries some fifty CSS variables, which slows each tap.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors,
      fontFamily: { condensed: fonts.condensed },
      fontSize: Object.fromEntries(
        Object.entries(textSizes).map(([name, size]) => [name, `${size}px`]),
      ),
    },
  },
} satisfies Config;
