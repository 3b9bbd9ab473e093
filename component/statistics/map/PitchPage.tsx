import { memo, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsShort } from "@/component/frame/useIsShort";
import { selectionName } from "@/component/log/selectionWords";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import { selectionKey } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { TeamPills } from "@/component/statistics/TeamPills";
import { useShownSide } from "@/component/statistics/useShownSide";
import { Pill } from "@/component/ui/Pill";
import { PillRow } from "@/component/ui/PillRow";
import { ScrollView } from "@/component/ui/ScrollView";
import { ShirtList } from "@/component/ui/ShirtList";
import { findRow } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { isPass } from "@/rules/library/kinds";
import type { Subject } from "@/rules/log/subject";
import { playerTally, selectStatistics } from "@/rules/statistics/statistics";
import { countOf } from "@/rules/statistics/tally";
import {
  DRAWINGS,
  showInStatistics,
  showTeam,
  useStatisticsView,
  type Drawing,
} from "@/state/statistics/statistics";
import { SelectionMap } from "./SelectionMap";
import { SubjectChooser } from "./SubjectChooser";

const USUAL = ["passes", "losses", "shots"] as const;

/** The subject chosen, while it has events; or else the first usual one that has any. */
function shownSubject(tables: Tables, chosen: Partial<Subject> | null): Partial<Subject> {
  const { all } = selectStatistics(tables, null);
  if (chosen && (!chosen.actionId || countOf(all, chosen).count > 0)) return chosen;
  return { figure: USUAL.find((figure) => countOf(all, { figure }).count > 0) ?? "events" };
}

function hasLinks(tables: Tables, { figure, actionId, outcome }: Partial<Subject>): boolean {
  const showsPasses =
    figure === "passes" || isPass(findRow(tables.actionTypes, actionId ?? null)?.kind);
  return showsPasses && outcome !== "failure";
}

/** Any action or outcome of a team or a player, on the pitch. */
export const PitchPage = memo(function PitchPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { tables, squads, span } = review;
  const view = useStatisticsView();
  const [choosing, setChoosing] = useState<"player" | "subject" | null>(null);
  const short = useIsShort();
  const team = useShownSide(review);
  const side = view.bothTeams ? null : team;
  const member = side ? findRow(squads[side].members, view.playerId) : undefined;
  const subject = useMemo(() => shownSubject(tables, view.subject), [tables, view.subject]);
  const selection = useMemo(
    () => ({ span, ...(member ? { playerId: member.id } : { side }), ...subject }),
    [span, member, side, subject],
  );
  const statistics = selectStatistics(tables, span);
  const teamTally = side ? statistics[side].team : statistics.all;
  const usual = USUAL.find((figure) => selectionKey({ figure }) === selectionKey(subject));
  const isLinkless = view.drawing === "links" && !hasLinks(tables, subject);

  function show(change: () => void): void {
    setChoosing(null);
    change();
  }

  function draw(drawing: Drawing): void {
    const needsPasses = drawing === "links" && !hasLinks(tables, subject);
    showInStatistics({ drawing, ...(needsPasses && { subject: { figure: "passes" } }) });
  }

  const menuPill = (menu: "player" | "subject", label: string, isSet: boolean): ReactElement => (
    <Pill
      label={label}
      icon={choosing === menu ? "chevron-up" : "chevron-down"}
      selected={isSet || choosing === menu}
      onPress={() => setChoosing(choosing === menu ? null : menu)}
      testID={menu === "player" ? "map-player" : "map-action"}
    />
  );

  const filters = (
    <View>
      <PillRow>
        <TeamPills
          squads={squads}
          chosen={side}
          onChoose={(each) => show(() => showTeam(each))}
          id="map"
        />
        <Pill
          label={t("statistics.bothTeams")}
          selected={!side}
          onPress={() => show(() => showInStatistics({ bothTeams: true, playerId: null }))}
          testID="map-team-both"
        />
        {menuPill(
          "player",
          member ? `${member.number} ${member.shirtName}` : t("statistics.player"),
          Boolean(member),
        )}
      </PillRow>
      <PillRow>
        {!usual && menuPill("subject", selectionName(t, tables, subject), true)}
        {USUAL.map((figure) => (
          <Pill
            key={figure}
            label={t(`statistics.figure.${figure}`)}
            selected={figure === usual}
            onPress={() => show(() => showInStatistics({ subject: { figure } }))}
            testID={`map-${figure}`}
          />
        ))}
        {usual && menuPill("subject", t("statistics.action"), false)}
      </PillRow>
    </View>
  );

  if (choosing === "subject") {
    return (
      <View className="flex-1">
        {filters}
        <SubjectChooser
          tables={tables}
          tally={member ? playerTally(statistics, member.id) : teamTally}
          chosen={subject}
          onChoose={(chosen) => show(() => showInStatistics({ subject: chosen }))}
        />
      </View>
    );
  }

  const choosePlayer = (playerId: string | null): void =>
    show(() => showInStatistics({ side: team, bothTeams: false, playerId }));
  const beside = short && choosing === null;
  const whole = selectStatistics(tables, null);
  return (
    <ScrollView>
      {!beside && filters}
      <View className="gap-2 px-4 pb-4">
        {choosing === "player" ? (
          <>
            <Pill
              label={t("statistics.wholeTeam")}
              selected={!member}
              onPress={() => choosePlayer(null)}
              testID="map-player-all"
            />
            <ShirtList
              squads={squads}
              members={squads[team].members.filter(({ id }) => playerTally(whole, id).actions.size)}
              chosenId={member?.id}
              onPick={({ id }) => choosePlayer(id)}
            />
          </>
        ) : (
          <SelectionMap
            review={review}
            selection={selection}
            side={side}
            drawing={!side ? "marks" : isLinkless ? "zones" : view.drawing}
            drawings={side ? DRAWINGS : ["marks"]}
            onDrawing={draw}
            filters={beside && <View className="-mx-4 -mb-1.5">{filters}</View>}
          >
            <PageListAndWatch selection={selection} />
          </SelectionMap>
        )}
      </View>
    </ScrollView>
  );
});
