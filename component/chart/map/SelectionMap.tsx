import { sum } from "d3-array";
import type { TFunction } from "i18next";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, useWindowDimensions, View } from "react-native";
import type { Review } from "@/component/chart/review";
import { selectionName } from "@/component/chart/selectionWords";
import { useWidth } from "@/component/chart/useWidth";
import { fitPitch, PitchLines } from "@/component/pitch/PitchLines";
import { Pill } from "@/component/ui/Pill";
import type { Side } from "@/rules/core/model";
import { mapOf, networkOf, zonesOf, type EventMap, type ZoneReading } from "@/rules/stats/map";
import type { Selection } from "@/rules/stats/selection";
import { THIRDS } from "@/rules/stats/zones";
import type { Drawing } from "@/state/statistics";
import { LinkLayer, LinkList } from "./LinkLayer";
import { MarkKey, MarkLayer } from "./MarkLayer";
import { shareOf, ZoneLayer } from "./ZoneLayer";

const MARGIN = 10;
/** On a phone held sideways the pitch leaves room for the controls, but stays large enough to tap. */
const [MOST_OF_SCREEN, LEAST_HEIGHT] = [0.6, 220];

type Props = {
  review: Review;
  /** Must keep its identity between renders. */
  selection: Partial<Selection>;
  /** The team of the selection; `null` for both, which only marks can show. */
  side: Side | null;
  drawing: Drawing;
  drawings: readonly Drawing[];
  onDrawing: (drawing: Drawing) => void;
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
  const { review, selection, side, drawing, drawings, onDrawing, children } = props;
  const { tables, squads, kits } = review;
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const height = Math.max(LEAST_HEIGHT, useWindowDimensions().height * MOST_OF_SCREEN);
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
  return (
    <View className="gap-2" onLayout={onLayout}>
      <View
        testID={selection.figure === "shots" ? "shot-map" : "event-map"}
        role="group"
        aria-label={selectionName(t, tables, selection)}
        className="self-center"
      >
        <PitchLines {...frame} />
        {zones && <ZoneLayer zones={zones} placed={map.marks.length} frame={frame} />}
        {drawing === "marks" && <MarkLayer map={map} frame={frame} kits={kits} />}
        {network && <LinkLayer network={network} frame={frame} kit={kits[side ?? "none"]} />}
      </View>
      <View>
        <Text testID="map-caption" className="text-center text-caption text-muted">
          {`${direction} · ${placedText(t, map)}`}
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
      {drawings.length > 1 && (
        <View className="flex-row gap-1.5">
          {drawings.map((each) => (
            <Pill
              key={each}
              label={t(`statistics.drawing.${each}`)}
              selected={each === drawing}
              onPress={() => onDrawing(each)}
              className="shrink grow"
              testID={`map-${each}`}
            />
          ))}
        </View>
      )}
      {children}
      {network && <LinkList links={network.links} />}
    </View>
  );
}
