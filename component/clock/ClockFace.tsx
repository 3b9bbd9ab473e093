import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { formatClock, formatMinute } from "@/rules/clock/time";
import type { MatchFormat } from "@/rules/clock/time";
import { useShownTime } from "@/state/clock";
import { STEADY_DIGITS } from "@/theme/tokens";

/** `halted` is the word for a clock that is not running, which also turns it amber. */
type Props = { format: MatchFormat; halted: string | null };

/** The period's own time with the match minute. It is all that a tick redraws. */
export function ClockFace({ format, halted }: Props): ReactElement {
  const time = useShownTime();
  return (
    <View className="flex-row items-center gap-1.5">
      <Text
        testID="clock"
        allowFontScaling={false}
        className={`font-condensed text-[36px] leading-[44px] ${halted ? "text-amber" : "text-sky"}`}
        style={STEADY_DIGITS}
      >
        {formatClock(time.clockMs)}
      </Text>
      <View>
        {halted && (
          <Text allowFontScaling={false} className="font-condensed text-caption text-amber">
            {halted}
          </Text>
        )}
        <Text
          testID="minute"
          allowFontScaling={false}
          className="font-condensed text-body text-white"
        >
          {formatMinute(time, format)}
        </Text>
      </View>
    </View>
  );
}
