import { groups, rollups, sum } from "d3-array";
import { scaleQuantize } from "d3-scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Path } from "react-native-svg";
import type { PitchFrame } from "@/component/pitch/PitchLines";
import { usePicking } from "@/component/statistics/picking";
import { IconButton } from "@/component/ui/IconButton";
import { formatMinute, type MatchFormat } from "@/rules/core/time";
import type { Eleven, Link } from "@/rules/statistics/mapLinks";
import { placeApart } from "@/rules/statistics/overlap";
import { colors } from "@/theme/tokens";
import { OverPitch, PitchShirt, SHIRT } from "./pitchParts";

/** All the pairs of a whole match would be a net with no shape. */
const MOST_LINES = 24;
const WIDTHS = [1.5, 3, 5, 7];

type Props = { links: Link[]; eleven: Eleven; frame: PitchFrame; kit: string };

/** One eleven, joined by lines as thick as their passes both ways. */
export function LinkLayer({ links, eleven, frame, kit }: Props): ReactElement {
  const { isPicked } = usePicking();
  const shirts = placeApart(eleven.stations, frame, SHIRT + 4);
  const lineOf = (link: Link | undefined): string => {
    const [from, to] = [link?.from, link?.to].map((end) =>
      shirts.find(({ item }) => item.member === end),
    );
    return from && to ? `M${from.x} ${from.y}L${to.x} ${to.y}` : "";
  };
  const pairs = rollups(
    links,
    (both) => ({ d: lineOf(both[0]), count: sum(both, ({ count }) => count) }),
    ({ from, to }) => [from.id, to.id].sort().join(),
  )
    .map(([, pair]) => pair)
    .filter(({ d }) => d !== "")
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_LINES);
  const widthOf = scaleQuantize([1, Math.max(WIDTHS.length, pairs[0]?.count ?? 0)], WIDTHS);
  const picked = lineOf(links.find(({ selection }) => isPicked(selection)));
  return (
    <View aria-hidden testID="link-map" className="absolute">
      <OverPitch frame={frame}>
        {groups(pairs, ({ count }) => widthOf(count)).map(([width, lines]) => (
          <Path
            key={width}
            d={lines.map(({ d }) => d).join("")}
            stroke={colors.amber}
            strokeWidth={width}
          />
        ))}
        {picked ? <Path d={picked} stroke={colors.night} strokeWidth={7} /> : null}
      </OverPitch>
      {shirts.map(({ item: { member }, ...at }) => (
        <PitchShirt key={member.id} at={at} frame={frame} kit={kit} number={member.number} />
      ))}
    </View>
  );
}

type StepperProps = {
  elevens: Eleven[];
  shown: Eleven;
  format: MatchFormat;
  onShow: (index: number) => void;
};

/** Steps through the elevens of a team that has changed its players. */
export function ElevenStepper({ elevens, shown, format, onShow }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const at = elevens.indexOf(shown);
  const step = (way: "earlier" | "later", to: number): ReactElement => (
    <IconButton
      icon={way === "earlier" ? "chevron-back" : "chevron-forward"}
      color={colors.blue}
      label={t(`statistics.pitchView.${way}`)}
      disabled={!elevens[to]}
      repeats
      onPress={() => onShow(to)}
      testID={`eleven-${way}`}
    />
  );
  return (
    <View className="flex-row items-center">
      {step("earlier", at - 1)}
      <Text
        aria-live="polite"
        testID="eleven"
        className="flex-1 text-center text-caption font-medium text-ink"
      >
        {t("statistics.pitchView.eleven", {
          minute: formatMinute(shown.since, format),
          number: at + 1,
          total: elevens.length,
        })}
      </Text>
      {step("later", at + 1)}
    </View>
  );
}
