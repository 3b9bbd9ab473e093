import { memo, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import { SelectionMap } from "@/component/statistics/map/SelectionMap";
import { PickedBar } from "@/component/statistics/PickedBar";
import { usePicking } from "@/component/statistics/picking";
import { readingWords } from "@/component/statistics/readingWords";
import { useMatchTime, usePlayTables, type Review } from "@/component/statistics/review";
import { Tappable } from "@/component/touch/Tappable";
import { kitsOf } from "@/component/ui/kits";
import { minutesPlayed } from "@/rules/match/minutes";
import { findMember, selectSquads, type Member } from "@/rules/match/squads";
import { readingsOf, taggedFigures, type PlayerFigure } from "@/rules/statistics/players";
import { playerTally, selectStatistics } from "@/rules/statistics/statistics";
import { countOf } from "@/rules/statistics/tally";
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

function Report({ review, member }: { review: Review; member: Member }): ReactElement {
  const { t } = useTranslation();
  const { tables, now } = review;
  const [figure, setFigure] = useState<PlayerFigure | "events">("events");
  const [drawing, setDrawing] = useState<Drawing>("zones");
  const readings = useMemo(() => {
    const tally = playerTally(selectStatistics(tables, null), member.id);
    return { events: countOf(tally, { figure: "events" }), ...readingsOf(tally) };
  }, [tables, member.id]);
  const { pick } = usePicking();
  const { selection } = readings[figure];
  const hasEvents = readings.events.count > 0;
  const minutes = minutesPlayed(tables, null, now).get(member.id) ?? 0;
  const figures = hasEvents ? (["events", ...taggedFigures(tables, member.side)] as const) : [];

  function redraw(change: () => void): void {
    pick(null);
    change();
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <View accessible className={`${TILE} border-field bg-field`}>
          <Face id="minutes" label={t("statistics.minutesPlayed")} main={String(minutes)} />
        </View>
        {figures.map((each) => (
          <Tappable
            key={each}
            role="radio"
            aria-checked={each === figure}
            accessibilityHint={t("statistics.pickHint")}
            onPress={() => redraw(() => setFigure(each))}
            className={`${TILE} active:opacity-60 ${each === figure ? "border-blue bg-field" : "border-line"}`}
          >
            <Face
              id={each}
              label={t(`statistics.figure.${each}`)}
              {...readingWords(readings[each])}
            />
          </Tappable>
        ))}
      </View>
      {hasEvents && (
        <SelectionMap
          review={review}
          selection={selection}
          side={member.side}
          drawing={drawing}
          drawings={["zones", "marks"]}
          onDrawing={(next) => redraw(() => setDrawing(next))}
        >
          <PageListAndWatch selection={selection} />
        </SelectionMap>
      )}
    </View>
  );
}

/** The bar of a zone or mark picked on the report, which shares a `PickingScope` with it. */
export function ReportPick(): ReactElement {
  return <PickedBar tables={usePlayTables()} />;
}

/** One player's minutes, figures and map. A figure puts its events on the map, to list or watch. */
export const PlayerReport = memo(function PlayerReport(props: {
  playerId: string;
}): ReactElement | null {
  const tables = usePlayTables();
  const now = useMatchTime();
  const review = useMemo((): Review | null => {
    const squads = selectSquads(tables);
    return squads && { tables, squads, kits: kitsOf(squads), span: null, now };
  }, [tables, now]);
  const member = review && findMember(review.squads, props.playerId);
  return review && member ? <Report review={review} member={member} /> : null;
});
