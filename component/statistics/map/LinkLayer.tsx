import { groups, rollups, sum } from "d3-array";
import { scaleQuantize } from "d3-scale";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import type { PitchFrame } from "@/component/pitch/PitchLines";
import { Pickable, usePicking } from "@/component/statistics/picking";
import { Pill } from "@/component/ui/Pill";
import type { Member } from "@/rules/match/squads";
import type { Link, Network } from "@/rules/statistics/map";
import { placeApart } from "@/rules/statistics/overlap";
import { textOn } from "@/theme/contrast";
import { colors, fonts, textSizes } from "@/theme/tokens";

const SHIRT = 24;
/** All the pairs of a whole match would be a net with no shape. */
const MOST_LINES = 24;
const WIDTHS = [1.5, 3, 5, 7];
const FIRST_ROWS = 8;

type Props = { network: Network; frame: PitchFrame; kit: string };

/** Players at their average places, joined by lines as thick as their passes both ways. */
export function LinkLayer({ network: { links, stations }, frame, kit }: Props): ReactElement {
  const { isPicked } = usePicking();
  const { margin } = frame;
  const shirts = placeApart(stations, frame, SHIRT + 4);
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
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_LINES);
  const widthOf = scaleQuantize([1, Math.max(WIDTHS.length, pairs[0]?.count ?? 0)], WIDTHS);
  const picked = lineOf(links.find(({ selection }) => isPicked(selection)));
  return (
    <View aria-hidden testID="link-map" style={styles.layer}>
      <Svg width={frame.width + 2 * margin} height={frame.height + 2 * margin}>
        <G transform={`translate(${margin} ${margin})`}>
          {groups(pairs, ({ count }) => widthOf(count)).map(([width, lines]) => (
            <Path
              key={width}
              d={lines.map(({ d }) => d).join("")}
              stroke={colors.amber}
              strokeWidth={width}
            />
          ))}
          {picked ? <Path d={picked} stroke={colors.night} strokeWidth={7} /> : null}
        </G>
      </Svg>
      {shirts.map(({ x, y, item: { member } }) => (
        <Text
          key={member.id}
          allowFontScaling={false}
          style={[
            styles.shirt,
            { left: margin + x - SHIRT / 2, top: margin + y - SHIRT / 2 },
            { backgroundColor: kit, borderColor: textOn(kit), color: textOn(kit) },
          ]}
        >
          {member.number}
        </Text>
      ))}
    </View>
  );
}

/** Who passed to whom, the most frequent first. */
export function LinkList({ links }: { links: Link[] }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const named = ({ number, shirtName }: Member): string => `${number}\u00a0${shirtName}`;
  return (
    <View>
      {links.slice(0, showsAll ? undefined : FIRST_ROWS).map(({ from, to, count, selection }) => (
        <Pickable
          key={`${from.id} ${to.id}`}
          selection={selection}
          label={`${named(from)}, ${t("statistics.toPlayer", { player: named(to) })}: ${count}`}
          style={styles.row}
        >
          <Text style={styles.names}>{`${named(from)} → ${named(to)}`}</Text>
          <Text testID={`link-${from.number}-${to.number}`} style={styles.count}>
            {count}
          </Text>
        </Pickable>
      ))}
      {!showsAll && links.length > FIRST_ROWS && (
        <Pill
          label={t("statistics.allLinks", { links: links.length })}
          onPress={() => setShowsAll(true)}
          testID="links-all"
        />
      )}
      <Text className="pt-2 text-caption text-muted">{t("statistics.linkHint")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  shirt: {
    position: "absolute",
    width: SHIRT,
    height: SHIRT,
    overflow: "hidden",
    borderRadius: SHIRT / 2,
    borderWidth: 1.5,
    fontFamily: fonts.condensed,
    fontSize: textSizes.caption,
    lineHeight: SHIRT - 4,
    textAlign: "center",
  },
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 4 },
  names: { flex: 1, fontSize: textSizes.body, color: colors.ink },
  count: { fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
});
