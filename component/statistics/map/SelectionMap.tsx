import type { TFunction } from "i18next";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { periodsName, selectionName } from "@/component/log/selectionWords";
import { PitchLines, type PitchFrame } from "@/component/pitch/PitchLines";
import { Note } from "@/component/statistics/CoverageNotes";
import { selectionKey } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { PillChoice } from "@/component/ui/PillChoice";
import { dotted } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Side } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { hasZones, mapOf, zonesOf, type EventMap } from "@/rules/statistics/map";
import { mainEleven, networkOf } from "@/rules/statistics/mapLinks";
import type { Drawing } from "@/state/statistics/statistics";
import { ElevenStepper, LinkLayer } from "./LinkLayer";
import { LinkList } from "./LinkList";
import { MapLayout } from "./MapLayout";
import { MarkKey } from "./MarkKey";
import { MarkLayer } from "./MarkLayer";
import { sharesText, ZoneLayer } from "./ZoneLayer";

const MOST_OF_HEIGHT = 0.55;

type Props = {
  review: Review;
  selection: Partial<Selection>;
  /** The team of the selection; `null` for both, which only marks can show. */
  side: Side | null;
  /** If it is not on offer, or has too few places, the first that can be drawn is. */
  drawing: Drawing;
  drawings: readonly Drawing[];
  onDrawing: (drawing: Drawing) => void;
  /** Goes first among the controls: above the pitch, or beside it. */
  menus?: ReactNode;
  /** Goes under the choice of drawing. */
  children?: ReactNode;
};

function captionOf(t: TFunction, review: Review, map: EventMap, side: Side | null): string {
  const { home, away } = review.squads;
  const { periods } = map.selection;
  const [count, unplaced] = [map.events.length, map.events.length - map.marks.length];
  const key = count === 0 ? "noEvents" : unplaced > 0 ? "someUnplaced" : "allPlaced";
  const direction = side
    ? t("statistics.pitchView.attacks", { team: review.squads[side].team.code })
    : t("statistics.pitchView.directions", { home: home.team.code, away: away.team.code });
  const only = periods && periodsName(t, review.tables, periods);
  return dotted(t(`statistics.pitchView.${key}`, { count, unplaced }), only, direction);
}

/** A selection's events on the pitch, as zones, marks or pass links. It spans the gutters. */
export function SelectionMap(props: Props): ReactElement {
  const { review, selection, side, onDrawing, menus, children } = props;
  const { tables, kits } = review;
  const { t } = useTranslation();
  const map = mapOf(tables, selection);
  const lacksPlaces = side !== null && !hasZones(tables, selection, side);
  const drawings = props.drawings.filter((each) => each !== "zones" || !lacksPlaces);
  const fallback = map.marks.length === 0 && drawings.includes("links") ? "links" : drawings[0];
  const drawing = drawings.includes(props.drawing) ? props.drawing : fallback;
  const zones = drawing === "zones" && zonesOf(map);
  const network = drawing === "links" && side && networkOf(tables, map, side);
  const [stepped, setStepped] = useState<{ key: string; index: number }>();
  const index = stepped?.key === selectionKey(selection) ? stepped.index : -1;
  const eleven = network && (network.elevens[index] ?? mainEleven(network));
  const linked = network && { linked: network.linked, passes: network.passes };
  const pitch = (frame: PitchFrame): ReactElement => (
    <View
      testID={selection.figure === "shots" ? "shot-map" : "event-map"}
      role="group"
      aria-label={selectionName(t, tables, selection)}
    >
      <PitchLines {...frame} />
      {zones && <ZoneLayer zones={zones} placed={map.marks.length} frame={frame} />}
      {drawing === "marks" && <MarkLayer map={map} frame={frame} kits={kits} />}
      {eleven && <LinkLayer links={network.links} eleven={eleven} frame={frame} kit={kits[side]} />}
    </View>
  );
  return (
    <MapLayout mostOfHeight={MOST_OF_HEIGHT} pitch={pitch} menus={menus}>
      {drawings.length > 1 && (
        <PillChoice
          name="map"
          values={drawings}
          labelOf={(each) => t(`statistics.pitchView.drawing.${each}`)}
          chosen={drawing}
          onChoose={onDrawing}
        />
      )}
      {eleven && network.elevens.length > 1 && (
        <ElevenStepper
          elevens={network.elevens}
          shown={eleven}
          format={selectFormat(tables)}
          onShow={(to) => setStepped({ key: selectionKey(selection), index: to })}
        />
      )}
      <View className="-mx-4">
        <Note testID="map-caption" text={captionOf(t, review, map, side)} />
        {zones && <Note testID="map-shares" text={sharesText(t, zones, selection.figure)} />}
        {drawing === "marks" && <MarkKey map={map} review={review} />}
        {drawing === "marks" && lacksPlaces && (
          <Note testID="map-hint" text={t("statistics.pitchView.needsPlaces")} />
        )}
        {linked && <Note testID="map-linked" text={t("statistics.pitchView.linked", linked)} />}
        {eleven && (
          <Note
            text={t(`statistics.pitchView.${network.isPlaced ? "atAverage" : "inFormation"}`)}
          />
        )}
      </View>
      {children}
      {network && <LinkList links={network.links} />}
    </MapLayout>
  );
}
