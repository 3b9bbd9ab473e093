import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { LIMITS } from "@/rules/core/model";
import type { PlayerLine } from "@/rules/statistics/players";
import { rate } from "@/state/statistics/statistics";
import { colors, TOUCH } from "@/theme/tokens";
import { PlayerName } from "./PlayerName";
import { table, TIGHT } from "./table";

const MARKS = Array.from({ length: LIMITS.rating }, (_, at) => at + 1);

/** Every mark is in view, so that a player takes one tap. */
export function RatingRow({ line, kit }: { line: PlayerLine; kit: string }): ReactElement {
  const { t } = useTranslation();
  const { member, rating } = line;
  return (
    <View style={[table.row, styles.rated]}>
      <PlayerName line={line} kit={kit} />
      <View role="radiogroup" aria-label={member.shirtName} style={styles.marks}>
        {MARKS.map((mark) => (
          <Tappable
            key={mark}
            role="radio"
            aria-checked={mark === rating}
            aria-label={t("statistics.rateAs", { player: member.shirtName, rating: mark })}
            onPress={() => rate(line, mark)}
            testID={`rate-${member.side}-${member.number}-${mark}`}
            className="active:opacity-60"
            style={[styles.mark, mark === rating && styles.chosen]}
          >
            <Text {...TIGHT} style={[table.main, mark === rating && styles.chosenText]}>
              {mark}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rated: { paddingVertical: 4, paddingRight: 4 },
  marks: { flexGrow: 5, flexBasis: 5 * TOUCH, flexDirection: "row", flexWrap: "wrap" },
  mark: {
    width: "20%",
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.blue },
  chosenText: { color: colors.white },
});
