import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { Icon } from "@/component/ui/Icon";
import { useSize } from "@/component/ui/useSize";
import { scoreText } from "@/rules/match/score";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { colors, textSizes } from "@/theme/tokens";

/** The width of a character of a score in the condensed font, as a share of its size. */
const CHARACTER_WIDTH = 0.42;
const CARET = 12;

/** The score on one line, in type as large as fits. */
export const ScoreLine = memo(function ScoreLine({ squads }: { squads: Squads }): ReactElement {
  const [room, onLayout] = useSize();
  const text = `${squads.home.team.code} ${useTables(scoreText)} ${squads.away.team.code}`;
  const fits = Math.floor(((room?.width ?? Infinity) - CARET) / (text.length * CHARACTER_WIDTH));
  const fontSize = Math.max(textSizes.fine, Math.min(textSizes.card, fits));
  return (
    <View className="flex-row items-center" onLayout={onLayout}>
      <Text
        testID="score"
        numberOfLines={1}
        allowFontScaling={false}
        className="shrink font-condensed leading-[22px] text-white"
        style={{ fontSize }}
      >
        {text}
      </Text>
      <Icon name="caret-down" size={CARET} color={colors.white} />
    </View>
  );
});
