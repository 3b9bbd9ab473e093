import { colord } from "colord";
import { sum } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { zoneName } from "@/component/log/selectionWords";
import type { PitchFrame } from "@/component/pitch/PitchLines";
import { Pickable } from "@/component/statistics/picking";
import type { Figure } from "@/rules/log/subject";
import { THIRDS, type Third } from "@/rules/log/zones";
import type { ZoneReading } from "@/rules/statistics/map";
import { colors } from "@/theme/tokens";

type Props = { zones: ZoneReading[]; placed: number; frame: PitchFrame };

/** A share of fewer events says little. */
const FEWEST_FOR_SHARE = 10;

function shareOf(count: number, total: number): string {
  return total < FEWEST_FOR_SHARE ? "" : `${Math.round((100 * count) / total)}%`;
}

/** The shares of the lanes in the furthest third or, for a ball lost or won, of the thirds. */
export function sharesText(t: TFunction, zones: ZoneReading[], figure?: Figure | null): string {
  const totalOf = (some: ZoneReading[]): number => sum(some, ({ count }) => count);
  const inThird = (third: Third): ZoneReading[] => zones.filter((zone) => zone.third === third);
  const last = zones.at(-1)?.third ?? 3;
  const byThirds =
    inThird(last).length < zones.length && (figure === "losses" || figure === "ballsWon");
  const parts = byThirds
    ? THIRDS.map((third) => ({
        name: t(`statistics.third.t${third}`),
        count: totalOf(inThird(third)),
      }))
    : inThird(last).map(({ lane, count }) => ({ name: t(`statistics.lane.l${lane}`), count }));
  const total = sum(parts, ({ count }) => count);
  if (total < FEWEST_FOR_SHARE || parts.length === 1) return "";
  const text = parts.map(({ name, count }) => `${name}\u00a0${shareOf(count, total)}`).join(" · ");
  return byThirds ? text : `${t(`statistics.third.t${last}`)}: ${text}`;
}

/** Nine zones, the busier the brighter. Numbers sit on plates, clear of the tint and the lines. */
export function ZoneLayer({ zones, placed, frame }: Props): ReactElement[] {
  const { t } = useTranslation();
  const heat = scaleLinear([0, Math.max(1, ...zones.map(({ count }) => count))], [0, 0.85]);
  const [width, height] = [frame.width / 3, frame.height / 3];
  return zones.map(({ third, lane, count, selection }) => (
    <Pickable
      key={`${third}-${lane}`}
      selection={selection}
      label={`${zoneName(t, { third, lane })}: ${count} ${shareOf(count, placed)}`}
      className="absolute items-center justify-center rounded-none"
      pickedLook="border-4 border-night"
      style={{
        left: frame.margin + (third - 1) * width,
        top: frame.margin + (lane - 1) * height,
        width,
        height,
        backgroundColor: colord(colors.amber).alpha(heat(count)).toRgbString(),
      }}
    >
      <View className="flex-row items-baseline gap-1 rounded-lg bg-night px-[7px]">
        <Text
          testID={`zone-${third}-${lane}`}
          allowFontScaling={false}
          className="font-condensed text-section leading-[30px] text-white"
        >
          {count}
        </Text>
        {count > 0 && placed >= FEWEST_FOR_SHARE && (
          <Text allowFontScaling={false} className="text-fine text-sky">
            {shareOf(count, placed)}
          </Text>
        )}
      </View>
    </Pickable>
  ));
}
