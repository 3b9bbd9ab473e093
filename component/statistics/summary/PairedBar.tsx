import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Pickable } from "@/component/statistics/picking";
import { NOTHING, readingText, readingWords } from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { SIDES, type Side } from "@/rules/core/model";
import type { Line } from "@/rules/statistics/summary";
import { percentOf, sizeOf, type Reading } from "@/rules/statistics/tally";
import { edgeOn } from "@/theme/contrast";
import { colors, textSizes } from "@/theme/tokens";

type Props = {
  review: Review;
  /** The teams that have events. With one, the line is a label and a value. */
  sides: readonly Side[];
  label: string;
  line: Line;
  /** Ends the values' testIDs. */
  id: string;
};

function trendOf(now: Reading, before: Reading): string {
  if (now.successes !== undefined && (now.count === 0 || before.count === 0)) return "";
  return ["▼ ", "= ", "▲ "][Math.sign(sizeOf(now) - sizeOf(before)) + 1] ?? "";
}

function Value({ review, sides, label, line, id, side }: Props & { side: Side }): ReactElement {
  const { t } = useTranslation();
  const [reading, before] = [line[side], line.before?.[side]];
  const { name } = review.squads[side].team;
  const place = [styles.value, (side === "away" || sides.length === 1) && styles.right];
  if (!reading) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${name}: ${t("statistics.notTagged")}`}
        style={place}
      >
        <Text style={styles.detail}>{NOTHING}</Text>
      </View>
    );
  }
  const { main, detail } = readingWords(reading);
  const was = before ? t("statistics.was", { value: readingText(before) }) : "";
  return (
    <Pickable
      selection={reading.selection}
      label={[label, `${name} ${readingText(reading)}`, was].filter(Boolean).join(", ")}
      style={place}
    >
      <Text testID={`summary-${side}-${id}`} maxFontSizeMultiplier={1.3} style={styles.main}>
        {main}
        {detail ? <Text style={styles.detail}>{` ${detail}`}</Text> : null}
      </Text>
      {before && (
        <Text testID={`before-${side}-${id}`} maxFontSizeMultiplier={1.3} style={styles.before}>
          {trendOf(reading, before) + was}
        </Text>
      )}
    </Pickable>
  );
}

/** Two teams share the bar. A lone rate fills its per cent of it, and a lone count has none. */
function Bar({ review: { kits }, line }: Props): ReactElement {
  const shown = SIDES.flatMap((side) => {
    const reading = line[side];
    return reading ? [{ side, size: sizeOf(reading), percent: percentOf(reading) }] : [];
  });
  const lone = shown.length === 1 ? shown[0] : undefined;
  if (lone?.percent === null) return <View style={styles.rule} />;
  const parts = shown.filter(({ size }) => size > 0);
  const rest = lone ? 100 - lone.size : Number(parts.length === 0);
  return (
    <View style={styles.bar}>
      {parts.map(({ side, size }) => (
        <View
          key={side}
          style={[
            styles.part,
            { flex: size, backgroundColor: kits[side], borderColor: edgeOn(kits[side]) },
          ]}
        />
      ))}
      {rest > 0 && <View style={[styles.part, styles.rest, { flex: rest }]} />}
    </View>
  );
}

export function PairedBar(props: Props): ReactElement {
  const { sides, label } = props;
  const isPair = sides.length > 1;
  return (
    <View style={styles.row}>
      {isPair && <Value {...props} side="home" />}
      <Text style={[styles.label, isPair && styles.centred]}>{label}</Text>
      <Value {...props} side={sides.at(-1) ?? "away"} />
      <Bar {...props} />
    </View>
  );
}

/** The bar lies in the foot of the values' targets, so that a line is no taller than a thumb. */
const FOOT = 12;
const INSET = 6;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "stretch", marginHorizontal: -INSET },
  value: { minWidth: 64, justifyContent: "center", paddingHorizontal: 4, paddingBottom: FOOT },
  right: { alignItems: "flex-end" },
  main: { fontSize: textSizes.body + 1, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.fine + 1, fontWeight: "400", color: colors.muted },
  before: { fontSize: textSizes.fine, color: colors.muted },
  label: {
    flex: 1,
    alignSelf: "center",
    paddingHorizontal: INSET,
    paddingBottom: FOOT,
    fontSize: textSizes.caption,
    color: colors.ink,
  },
  centred: { textAlign: "center", paddingHorizontal: 0 },
  bar: {
    position: "absolute",
    left: INSET,
    right: INSET,
    bottom: 5,
    flexDirection: "row",
    gap: 3,
    pointerEvents: "none",
  },
  part: { height: 8, minWidth: 8, borderRadius: 4, borderWidth: 1 },
  rest: { backgroundColor: colors.line, borderColor: colors.line },
  rule: {
    position: "absolute",
    left: INSET,
    right: INSET,
    bottom: 5,
    height: 1,
    backgroundColor: colors.line,
  },
});
