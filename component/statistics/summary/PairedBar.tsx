import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { periodsName, variantName } from "@/component/log/selectionWords";
import { Pickable } from "@/component/statistics/picking";
import {
  NOTHING,
  readingText,
  readingWords,
  unplacedText,
} from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { nameOf } from "@/i18n/names";
import type { Side } from "@/rules/core/model";
import { findAdjective } from "@/rules/library/library";
import { selectCoverage } from "@/rules/statistics/coverage";
import { cellOf, type Row } from "@/rules/statistics/summary";
import { sizeOf, type Reading } from "@/rules/statistics/tally";
import { ShareBar, type Part } from "./ShareBar";

/** The bar lies in the foot of the values' targets, so that a line is no taller than a thumb. */
const FOOT = "pb-3.5";

/** `id` ends the values' testIDs. */
function namesOf(t: TFunction, row: Row): { label: string; id: string } {
  if (!("action" in row)) return { label: t(`statistics.row.${row.key}`), id: row.key };
  const { action, subject } = row;
  const id = nameOf.action(t, action);
  if (subject.rated) return { label: t("statistics.rateOf", { action: id }), id: `${id}-rate` };
  if (subject.adjective) {
    return { label: `${id} · ${variantName(t, findAdjective(action, subject.adjective))}`, id };
  }
  const plural =
    action.name === null && (action.id === "corner" || action.id === "foul") && action.id;
  return { label: plural ? t(`statistics.row.${plural}`) : id, id };
}

function trendOf(now: Reading, before: Reading): string {
  const [size, was] = [sizeOf(now), sizeOf(before)];
  if (size === null || was === null) return "";
  if (readingWords(now).main === readingWords(before).main) return "= ";
  return size > was ? "▲ " : "▼ ";
}

type ValueProps = { part: Part; who: string; label: string; id: string; right: boolean };

function Value({ part, who, label, id, right }: ValueProps): ReactElement {
  const { t } = useTranslation();
  const { reading, before, isTagged, side } = part;
  const place = `min-w-16 justify-center px-1 ${FOOT} ${right ? "items-end" : ""}`;
  if (!reading) {
    const notTagged = t("statistics.notTagged");
    return (
      <View accessible role="img" aria-label={`${label}, ${who}: ${notTagged}`} className={place}>
        <Text maxFontSizeMultiplier={1.3} className="text-[13px] font-normal text-muted">
          {isTagged ? NOTHING : notTagged}
        </Text>
      </View>
    );
  }
  const { main, detail } = readingWords(reading);
  const was = before ? t("statistics.was", { value: readingText(before) }) : "";
  const unplaced = unplacedText(reading);
  const small = (testID: string, text: string): ReactElement => (
    <Text testID={testID} maxFontSizeMultiplier={1.2} className="text-fine text-muted">
      {text}
    </Text>
  );
  return (
    <Pickable
      selection={reading.selection}
      label={[label, `${who} ${readingText(reading)}`, unplaced, was].filter(Boolean).join(", ")}
      className={place}
    >
      <Text
        testID={`summary-${side}-${id}`}
        maxFontSizeMultiplier={1.3}
        className="text-[17px] font-bold text-ink"
      >
        {main}
        {detail ? <Text className="text-[13px] font-normal text-muted">{` ${detail}`}</Text> : null}
      </Text>
      {unplaced ? small(`unplaced-${side}`, unplaced) : null}
      {before && small(`before-${side}-${id}`, trendOf(reading, before) + was)}
    </Pickable>
  );
}

type Props = {
  review: Review;
  /** With one team, the row is a label and a value. */
  sides: readonly Side[];
  row: Row;
};

export function PairedBar({ review, sides, row }: Props): ReactElement {
  const { t } = useTranslation();
  const { tables, squads, kits, span } = review;
  const coverage = selectCoverage(tables);
  const { label, id } = namesOf(t, row);
  const parts = sides.map((side) => ({ side, ...cellOf(tables, row, { side, span }) }));
  const covered = parts.flatMap(({ side, reading }) => {
    const periods = reading?.selection.periods;
    return reading ? { side, text: periods ? periodsName(t, tables, periods) : "" } : [];
  });
  const isEven = covered.every(({ text }) => text === covered[0]?.text);
  const periods = isEven
    ? covered[0]?.text
    : covered
        .flatMap(({ side, text }) => (text ? `${squads[side].team.code}: ${text}` : []))
        .join("\n");
  const [first, second] = parts.map((part, at) => (
    <Value
      key={part.side}
      {...{ part, label, id }}
      who={coverage[part.side].alone?.name ?? squads[part.side].team.name}
      right={at === parts.length - 1}
    />
  ));
  const isComparable = isEven && !coverage.home.alone === !coverage.away.alone;
  const aligned = second ? "text-center" : "px-1.5";
  return (
    <View className="-mx-1.5 flex-row">
      {second && first}
      <Text className={`flex-1 self-center text-caption text-ink ${FOOT} ${aligned}`}>
        {label}
        {periods ? (
          <Text testID={`periods-${id}`} className="text-fine text-muted">{`\n${periods}`}</Text>
        ) : null}
      </Text>
      {second ?? first}
      <ShareBar {...{ kits, parts, isComparable }} />
    </View>
  );
}
