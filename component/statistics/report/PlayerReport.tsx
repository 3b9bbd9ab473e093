import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { periodsName } from "@/component/log/selectionWords";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import { SelectionMap } from "@/component/statistics/map/SelectionMap";
import { usePicking } from "@/component/statistics/picking";
import { NOTHING, readingWords, unplacedText } from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { spanTitle } from "@/component/statistics/SpanMenu";
import { Tappable } from "@/component/touch/Tappable";
import { Pill } from "@/component/ui/Pill";
import { rangeOf } from "@/rules/log/span";
import { minutesOf, minutesPlayed } from "@/rules/match/minutes";
import type { Member } from "@/rules/match/squads";
import { cardFigures, type CardFigure } from "@/rules/statistics/players";
import { spanOf, type SpanChoice } from "@/rules/statistics/spans";
import type { Drawing } from "@/state/statistics/statistics";

const TILE = "min-h-14 grow basis-[30%] items-center justify-center rounded-lg border-2 p-1";

function Face(props: { id: string; label: string; main: string; detail?: string }): ReactElement {
  const { id, label, main, detail } = props;
  return (
    <>
      <Text
        maxFontSizeMultiplier={1.1}
        testID={`report-${id}`}
        className="text-center font-condensed text-section text-ink"
      >
        {main}
        {detail ? <Text className="text-body text-muted">{` ${detail}`}</Text> : null}
      </Text>
      <Text maxFontSizeMultiplier={1.2} className="text-center text-fine text-muted">
        {label}
      </Text>
    </>
  );
}

type Props = {
  review: Review;
  member: Member;
  /** The span that the card was opened on, which is offered beside the whole match. */
  offered: SpanChoice;
  onSpan: (choice: SpanChoice) => void;
};

/** One player's minutes, figures and map. A figure puts its events on the map, to list or watch. */
export const PlayerReport = memo(function PlayerReport(props: Props): ReactElement {
  const { review, member, offered, onSpan } = props;
  const { t } = useTranslation();
  const { tables, span, now } = review;
  const [chosen, setChosen] = useState<CardFigure["key"]>("events");
  const [drawing, setDrawing] = useState<Drawing>("zones");
  const { pick } = usePicking();
  const figures = cardFigures(tables, member, span);
  const shown = figures.find(({ key }) => key === chosen) ?? figures[0];
  const played = minutesPlayed(tables, span && rangeOf(tables, span), now);
  const minutes = String(minutesOf(tables, played, member) ?? NOTHING);
  const part = spanOf(tables, offered, now);

  function redraw(change: () => void): void {
    pick(null);
    change();
  }

  function labelOf({ key, reading }: CardFigure): string {
    const { periods } = reading.selection;
    const name = key === "events" ? t("statistics.figure.events") : t(`statistics.row.${key}`);
    return [name, periods && periodsName(t, tables, periods), unplacedText(reading)]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <View className="gap-2">
      {part && (
        <View className="flex-row gap-1.5">
          {[part, null].map((each) => (
            <Pill
              key={each?.kind ?? "match"}
              fitted
              label={spanTitle(t, tables, each)}
              selected={each?.kind === span?.kind}
              onPress={() => redraw(() => onSpan(each ? offered : "match"))}
              testID={each ? "report-span" : "report-match"}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        <View accessible className={`${TILE} border-field bg-field`}>
          <Face id="minutes" label={t("statistics.minutesPlayed")} main={minutes} />
        </View>
        {figures.map((figure) => (
          <Tappable
            key={figure.key}
            role="radio"
            aria-checked={figure === shown}
            accessibilityHint={t("statistics.pickHint")}
            onPress={() => redraw(() => setChosen(figure.key))}
            className={`${TILE} active:opacity-60 ${figure === shown ? "border-blue bg-field" : "border-line"}`}
          >
            <Face id={figure.key} label={labelOf(figure)} {...readingWords(figure.reading)} />
          </Tappable>
        ))}
      </View>
      {shown && (
        <SelectionMap
          review={review}
          selection={shown.reading.selection}
          side={member.side}
          drawing={drawing}
          drawings={["zones", "marks"]}
          onDrawing={(next) => redraw(() => setDrawing(next))}
        >
          <PageListAndWatch selection={shown.reading.selection} />
        </SelectionMap>
      )}
    </View>
  );
});
