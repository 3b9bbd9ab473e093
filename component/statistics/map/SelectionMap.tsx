import { sum } from "d3-array";
import type { TFunction } from "i18next";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, useWindowDimensions, View } from "react-native";
import { useIsShort } from "@/component/frame/useIsShort";
import { selectionName } from "@/component/log/selectionWords";
import { fitPitch, PitchLines } from "@/component/pitch/PitchLines";
import type { Review } from "@/component/statistics/review";
import { useWidth } from "@/component/statistics/useWidth";
import { Pill } from "@/component/ui/Pill";
import type { Side } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { THIRDS } from "@/rules/log/zones";
import { mapOf, networkOf, zonesOf, type EventMap, type ZoneReading } from "@/rules/statistics/map";
import type { Drawing } from "@/state/statistics/statistics";
import { LinkLayer, LinkList } from "./LinkLayer";
import { MarkKey, MarkLayer } from "./MarkLayer";
import { shareOf, ZoneLayer } from "./ZoneLayer";

const MARGIN = 10;
/** The pitch leaves room for the controls: under it or, on a phone on its side, beside it. */
const [MOST_OF_HEIGHT, MOST_OF_WIDTH] = [0.6, 0.48];

type Props = {
  review: Review;
  /** Must keep its identity between renders. */
  selection: Partial<Selection>;
  /** The team of the selection; `null` for both, which only marks can show. */
  side: Side | null;
  drawing: Drawing;
  drawings: readonly Drawing[];
  onDrawing: (drawing: Drawing) => void;
  /** Goes first among the controls. */
  filters?: ReactNode;
  /** Goes under the choice of drawing. */
  children?: ReactNode;
};

function placedText(t: TFunction, { events, marks }: EventMap): string {
  const [count, unplaced] = [events.length, events.length - marks.length];
  if (count === 0) return t("statistics.noEvents");
  return t(unplaced > 0 ? "statistics.someUnplaced" : "statistics.allPlaced", { count, unplaced });
}

/** The lanes of the third that matters: where a team attacks or, for losses, where it has most. */
function lanesText(t: TFunction, zones: ZoneReading[], isLosses: boolean): string {
  const totalOf = (some: ZoneReading[]): number => sum(some, ({ count }) => count);
  const thirds = THIRDS.map((third) => zones.filter((zone) => zone.third === third));
  const placed = totalOf(zones);
  if (isLosses) {
    return THIRDS.map((third) => {
      const share = shareOf(totalOf(thirds[third - 1] ?? []), placed);
      return `${t(`statistics.third.t${third}`)}\u00a0${share}`;
    }).join(" · ");
  }
  const final = thirds.at(-1) ?? [];
  if (totalOf(final) === 0) return "";
  const lanes = final.map(
    ({ lane, count }) => `${t(`statistics.lane.l${lane}`)}\u00a0${shareOf(count, totalOf(final))}`,
  );
  return `${t("statistics.third.t3")}: ${lanes.join(" · ")}`;
}

function Note({ text, testID }: { text: string; testID: string }): ReactElement | null {
  return text ? (
    <Text testID={testID} className="text-center text-caption font-medium text-ink">
      {text}
    </Text>
  ) : null;
}

/** A selection's events on the pitch, as zones, marks or pass links. */
export function SelectionMap(props: Props): ReactElement {
  const { review, selection, side, drawing, drawings, onDrawing, filters, children } = props;
  const { tables, squads, kits } = review;
  const { t } = useTranslation();
  const short = useIsShort();
  const [room, onLayout] = useWidth();
  const width = short ? room * MOST_OF_WIDTH : room;
  const height = useWindowDimensions().height * MOST_OF_HEIGHT;
  const frame = useMemo(() => fitPitch({ width, height }, MARGIN), [width, height]);
  const map = useMemo(() => mapOf(tables, selection), [tables, selection]);
  const zones = drawing === "zones" && zonesOf(map);
  const network = useMemo(
    () => drawing === "links" && networkOf(tables, map),
    [drawing, tables, map],
  );
  const direction = side
    ? t("statistics.attacks", { team: squads[side].team.code })
    : t("statistics.directions", { home: squads.home.team.code, away: squads.away.team.code });
  const drawingPills = drawings.length > 1 && (
    <View className="flex-row gap-1.5">
      {drawings.map((each) => (
        <Pill
          key={each}
          label={t(`statistics.drawing.${each}`)}
          selected={each === drawing}
          onPress={() => onDrawing(each)}
          fitted
          testID={`map-${each}`}
        />
      ))}
    </View>
  );
  return (
    <View className={short ? "flex-row items-start gap-4" : "gap-2"} onLayout={onLayout}>
      <View
        testID={selection.figure === "shots" ? "shot-map" : "event-map"}
        role="group"
        aria-label={selectionName(t, tables, selection)}
        className={short ? undefined : "self-center"}
      >
        <PitchLines {...frame} />
        {zones && <ZoneLayer zones={zones} placed={map.marks.length} frame={frame} />}
        {drawing === "marks" && <MarkLayer map={map} frame={frame} kits={kits} />}
        {network && <LinkLayer network={network} frame={frame} kit={kits[side ?? "none"]} />}
      </View>
      <View className={short ? "min-w-0 flex-1 gap-2" : "gap-2"}>
        {filters}
        {short && drawingPills}
        <View>
          <Text testID="map-caption" className="text-center text-caption text-muted">
            {`${placedText(t, map)} · ${direction}`}
          </Text>
          {zones && map.marks.length > 0 && (
            <Note testID="map-shares" text={lanesText(t, zones, selection.figure === "losses")} />
          )}
          {drawing === "marks" && <MarkKey map={map} review={review} />}
          {network && (
            <Note
              testID="map-linked"
              text={t("statistics.linked", { linked: network.linked, passes: network.passes })}
            />
          )}
        </View>
        {!short && drawingPills}
        {children}
        {network && <LinkList links={network.links} />}
      </View>
    </View>
  );
}
