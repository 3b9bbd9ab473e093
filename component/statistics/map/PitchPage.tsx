import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { zoneName } from "@/component/log/selectionWords";
import { AloneNote, MoreNote } from "@/component/statistics/CoverageNotes";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import type { Review } from "@/component/statistics/review";
import { useShownSide } from "@/component/statistics/useShownSide";
import { Pill } from "@/component/ui/Pill";
import { ScrollView } from "@/component/ui/ScrollView";
import { findRow } from "@/rules/core/change";
import { SIDES, type Tables } from "@/rules/core/model";
import { isPass } from "@/rules/library/kinds";
import { firstSubject, mappable } from "@/rules/statistics/mapSubjects";
import { ORIGINS } from "@/rules/statistics/moves";
import { supportedPart, type Question } from "@/rules/statistics/support";
import { showInStatistics, useStatisticsView, type Drawing } from "@/state/statistics/statistics";
import { colors } from "@/theme/tokens";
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
export const PitchPage = memo(function PitchPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { tables, squads, span } = review;
  const view = useStatisticsView();
  const team = useShownSide(review);
  const side = view.bothTeams ? null : team;
  const members = side ? squads[side].members : [];
  const playerId = findRow(members, view.playerId)?.id;
  const { zone, subject: chosen } = view;
  const { subject, question, selection } = useMemo(() => {
    const isGone = chosen?.actionId && !findRow(tables.actionTypes, chosen.actionId);
    const what = chosen && !isGone ? chosen : firstSubject(tables, { side, playerId });
    const asked: Question = { span, side, playerId, zone, ...what };
    const part = mappable(tables, asked)?.selection;
    // A player's name says his team too.
    return {
      subject: what,
      question: asked,
      selection: part?.playerId ? { ...part, side: null } : part,
    };
  }, [tables, span, side, playerId, zone, chosen]);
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
          <Pill
            selected
            icon="close"
            label={zoneName(t, zone)}
            spoken={t("log.selection.remove", { part: zoneName(t, zone) })}
            color={colors.ink}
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
    <ScrollView>
      <View className="px-4 pb-4 pt-1.5">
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
          <View className="gap-2">
            {menus}
            <NotTagged tables={tables} question={question} />
          </View>
        )}
      </View>
    </ScrollView>
  );
});
