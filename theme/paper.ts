import { MD3LightTheme, type MD3Theme } from "react-native-paper";
import { colors } from "./tokens";

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    background: colors.white,
    surface: colors.white,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.line,
    error: colors.danger,
  },
};
