import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { LIMITS } from "@/rules/core/model";
import type { PlayerLine } from "@/rules/statistics/players";
import { rate } from "@/state/statistics/statistics";
import { colors } from "@/theme/tokens";
import { PlayerName } from "./PlayerName";
import { table, TIGHT } from "./table";

const MARKS = Array.from({ length: LIMITS.rating }, (_, at) => at + 1);

/** Every mark is in view, so that a player takes one tap. */
export function RatingRow({ line, kit }: { line: PlayerLine; kit: string }): ReactElement {
  const { t } = useTranslation();
  const { member, rating } = line;
  return (
    <View className="py-1 pr-1" style={table.row}>
      <PlayerName line={line} kit={kit} />
      <View
        role="radiogroup"
        aria-label={member.shirtName}
        className="grow-[5] basis-[220px] flex-row flex-wrap"
      >
        {MARKS.map((mark) => (
          <Tappable
            key={mark}
            role="radio"
            aria-checked={mark === rating}
            aria-label={t("statistics.rateAs", { player: member.shirtName, rating: mark })}
            onPress={() => rate(line, mark)}
            testID={`rate-${member.side}-${member.number}-${mark}`}
            className={`h-11 w-1/5 items-center justify-center rounded-[10px] border-2 border-white active:opacity-60 ${mark === rating ? "bg-blue" : "bg-field"}`}
          >
            <Text {...TIGHT} style={[table.main, mark === rating && { color: colors.white }]}>
              {mark}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
