import { StyleSheet } from "react-native";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

/** Text in the table's narrow columns may grow only a little. */
export const TIGHT = { maxFontSizeMultiplier: 1.15, numberOfLines: 1 } as const;
const COLUMN = { flexGrow: 1, flexBasis: TOUCH, minWidth: TOUCH };

/** Eight columns of a thumb's width fill a narrow phone, so minutes and cards sit under the name. */
export const table = StyleSheet.create({
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.line },
  shaded: { backgroundColor: colors.field },
  who: { flexGrow: 3, flexBasis: 3 * TOUCH, minWidth: 3 * TOUCH, flexDirection: "row" },
  name: { fontSize: textSizes.caption, fontWeight: "600", color: colors.ink },
  cell: { ...COLUMN, minHeight: TOUCH, alignItems: "center", justifyContent: "center" },
  main: { fontFamily: fonts.condensed, fontSize: 18, lineHeight: 21, color: colors.ink },
  nil: { ...COLUMN, alignSelf: "center", textAlign: "center", color: colors.muted },
  detail: { fontFamily: fonts.condensed, fontSize: textSizes.fine, color: colors.muted },
});
