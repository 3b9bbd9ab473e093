import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PartPill } from "@/component/log/menuPills";
import { zoneName } from "@/component/log/selectionWords";
import { AloneNote, MoreNote } from "@/component/statistics/CoverageNotes";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import type { Review } from "@/component/statistics/review";
import { useShownSide } from "@/component/statistics/useShownSide";
import { ScrollView } from "@/component/ui/ScrollView";
import { findRow } from "@/rules/core/change";
import { SIDES, type Tables } from "@/rules/core/model";
import { isPass } from "@/rules/library/kinds";
import { firstSubject, mappable } from "@/rules/statistics/mapSubjects";
import { ORIGINS } from "@/rules/statistics/moves";
import { supportedPart, type Question } from "@/rules/statistics/support";
import { showInStatistics, useStatisticsView, type Drawing } from "@/state/statistics/statistics";
import { MovesView } from "./MovesView";
import { NotTagged } from "./NotTagged";
import { PitchMenus } from "./PitchMenus";
import { SelectionMap } from "./SelectionMap";

function drawingsOf(
  tables: Tables,
  { side, span, figure, actionId, outcome }: Question,
): Drawing[] {
  if (!side) return ["marks"];
  const isOfPasses =
    figure === "passes" || isPass(findRow(tables.actionTypes, actionId ?? null)?.kind);
  const hasLinks =
    isOfPasses &&
    outcome !== "failure" &&
    supportedPart(tables, { side, span, figure: "passesReceived" });
  return hasLinks ? ["zones", "marks", "links"] : ["zones", "marks"];
}

/** Any action or figure of a team or a player on the pitch, or the moves that led to its shots. */
export function PitchPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { tables, squads, span } = review;
  const view = useStatisticsView();
  const team = useShownSide(review);
  const side = view.bothTeams ? null : team;
  const members = side ? squads[side].members : [];
  const playerId = findRow(members, view.playerId)?.id;
  const { zone, subject: chosen } = view;
  const isGone = chosen?.actionId && !findRow(tables.actionTypes, chosen.actionId);
  const subject = chosen && !isGone ? chosen : firstSubject(tables, { side, playerId });
  const question: Question = { span, side, playerId, zone, ...subject };
  const part = mappable(tables, question)?.selection;
  // A player's name says his team too.
  const selection = part?.playerId ? { ...part, side: null } : part;
  const isMoves = view.moves || ORIGINS.some((origin) => origin === subject.figure);

  const menus = (
    <>
      <PitchMenus
        review={review}
        side={side}
        member={findRow(members, selection?.playerId ?? playerId ?? null)}
        subject={isMoves ? "moves" : subject}
      />
      {zone && (
        <View className="flex-row">
          <PartPill
            label={zoneName(t, zone)}
            onPress={() => showInStatistics({ zone: null })}
            testID="map-zone"
          />
        </View>
      )}
    </>
  );

  if (isMoves && selection) {
    return <MovesView review={review} question={question} selection={selection} menus={menus} />;
  }
  return (
    <ScrollView contentContainerClassName="gap-2 px-4 pb-4 pt-1.5">
      {selection ? (
        <SelectionMap
          review={review}
          selection={selection}
          side={side}
          drawing={view.drawing}
          drawings={drawingsOf(tables, question)}
          onDrawing={(drawing) => showInStatistics({ drawing })}
          menus={menus}
        >
          <PageListAndWatch selection={selection} />
          {side && <AloneNote review={review} sides={[side]} />}
          <MoreNote review={review} sides={side ? [side] : SIDES} />
        </SelectionMap>
      ) : (
        <>
          {menus}
          <NotTagged tables={tables} question={question} />
        </>
      )}
    </ScrollView>
  );
}
