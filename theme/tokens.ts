import type { TextStyle } from "react-native";

/** The one source of the look: Tailwind, Paper and the SVG drawings all read these. */
export const colors = {
  night: "#060B28",
  dusk: "#1C2454",
  band: "#000000",
  coral: "#FF4D4D",
  sky: "#93C5FD",
  amber: "#FACC15",
  ink: "#1E232C",
  muted: "#5B6675",
  primary: "#087A93",
  accent: "#2563EB",
  green: "#0D7A12",
  edge: "#11993C",
  blue: "#114F99",
  danger: "#C21010",
  tab: "#4F46E5",
  mint: "#E3FFE2",
  blush: "#FFE2E2",
  field: "#F3F4F6",
  line: "#D1D5DB",
  grass: "#157A2B",
  white: "#FFFFFF",
  black: "#000000",
} as const;

/** The colours offered for teams and categories. */
export const swatches = {
  red: "#C21010",
  orange: "#C2410C",
  yellow: "#FACC15",
  green: "#0D7A12",
  teal: "#087A93",
  sky: "#93C5FD",
  blue: "#2563EB",
  navy: "#21304D",
  purple: "#7E22CE",
  claret: "#7A263A",
  black: "#000000",
  white: "#FFFFFF",
} as const;

export const fonts = { condensed: "BarlowCondensed_600SemiBold" } as const;

export const textSizes = {
  wordmark: 48,
  banner: 30,
  title: 26,
  section: 24,
  card: 20,
  body: 16,
  caption: 14,
  fine: 12,
} as const;

/** The margin on each side of a screen. */
export const GUTTER = 16;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

/** Digits of equal width, so that a running time stands still. NativeWind has no class for it on phones. */
export const STEADY_DIGITS: TextStyle = { fontVariant: ["tabular-nums"] };
