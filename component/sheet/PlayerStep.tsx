import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text, View } from "react-native";
import type { Size } from "@/component/pitch/PitchLines";
import { useShownLineup } from "@/component/tagging/useShownLineup";
import { Layer } from "@/component/touch/Layer";
import { TouchPill } from "@/component/touch/TouchPill";
import { ShirtList } from "@/component/ui/ShirtList";
import { SIDES, type Side, type Tables } from "@/rules/core/model";
import { playersOnBench } from "@/rules/match/candidates";
import { lineupAt, type Lineup } from "@/rules/match/lineup";
import { findMember, otherSide, sideOfTeam, type Member, type Squads } from "@/rules/match/squads";
import { onPitchOnly, pickerRows } from "@/rules/tagging/picker";
import { chooseDefault, pick } from "@/state/quickEntries";
import { showTeamTab, useSheet, type Step } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { eventOfStep } from "@/state/tagging";
import { ShirtBoard } from "./ShirtBoard";
import { useWhenShown } from "./useWhenShown";

const TABS_HEIGHT = 46;
const PURPOSES = ["player", "default", "leaves", "enters", "booked"] as const;
type Purpose = (typeof PURPOSES)[number];

type PickerProps = Size & {
  squads: Squads;
  lineup: Lineup;
  side: Side;
  purpose: Purpose;
  more: boolean;
};

function Tabs({
  squads,
  side,
  purpose,
}: Pick<PickerProps, "squads" | "side" | "purpose">): ReactElement {
  const { t } = useTranslation();
  const { id, code } = squads[side].team;
  return (
    <View className="flex-row gap-1.5 px-1.5" style={{ height: TABS_HEIGHT }}>
      {SIDES.map((tab) => (
        <TouchPill
          key={tab}
          grow
          label={squads[tab].team.code}
          filled={tab === side}
          onTouch={() => showTeamTab(tab)}
          testID={`team-tab-${tab}`}
        />
      ))}
      {(purpose === "player" || purpose === "default") && (
        <TouchPill
          grow
          label={t("tagging.teamOnly", { team: code })}
          onTouch={() => pick({ teamId: id, playerId: null })}
          testID="team-only"
        />
      )}
      {purpose === "default" && (
        <TouchPill
          grow
          label={t("tagging.none")}
          onTouch={() => chooseDefault(null)}
          testID="default-none"
        />
      )}
    </View>
  );
}

function Listed({
  squads,
  members,
  empty,
}: {
  squads: Squads;
  members: Member[];
  empty: string;
}): ReactElement {
  if (members.length === 0)
    return <Text className="p-6 text-center text-body text-muted">{empty}</Text>;
  return (
    <ScrollView contentContainerClassName="px-1">
      <ShirtList
        squads={squads}
        members={members}
        onPick={({ id, teamId }) => pick({ teamId, playerId: id })}
      />
    </ScrollView>
  );
}

const Picker = memo(function Picker(props: PickerProps): ReactElement {
  const { squads, lineup, side, purpose, more, width, height } = props;
  const { t } = useTranslation();
  const leaves = purpose === "leaves";
  const rows = useMemo(() => {
    const all = pickerRows(squads, lineup, side);
    return leaves ? onPitchOnly(all, lineup) : all;
  }, [squads, lineup, side, leaves]);
  if (leaves && lineup.slots.length === 0) {
    return <Listed squads={squads} members={[]} empty={t("tagging.noStarters")} />;
  }

  if (purpose === "enters") {
    const reserves = playersOnBench(squads[side], lineup);
    return <Listed squads={squads} members={reserves} empty={t("tagging.noReserves")} />;
  }
  const rest = (): Member[] =>
    [...squads[side].members, ...squads[otherSide(side)].members].filter(
      (member) => !rows.some((row) => row.places.includes(member)),
    );
  return (
    <>
      <Tabs squads={squads} side={side} purpose={purpose} />
      {more ? (
        <Listed squads={squads} members={rest()} empty={t("tagging.nobodyElse")} />
      ) : (
        <ShirtBoard rows={rows} squads={squads} width={width} height={height - TABS_HEIGHT} />
      )}
    </>
  );
});

function lineupOfStep(tables: Tables, step: Step): Lineup | undefined {
  const moment = "time" in step ? step.time : eventOfStep(tables, step);
  return moment && lineupAt(tables, moment);
}

/** The side that the picker opens on: the step's own if it has one, else the one last tagged. */
function sideOfStep(tables: Tables, step: Step, squads: Squads): Side {
  const own = "playerId" in step ? findMember(squads, step.playerId) : eventOfStep(tables, step);
  const teamId = own?.teamId ?? tables.events.findLast((event) => event.teamId !== null)?.teamId;
  return sideOfTeam(squads, teamId ?? null) ?? "home";
}

/** The picker, for events, substitutions, bookings and the default alike. */
export function PlayerStep({ squads, ...size }: Size & { squads: Squads }): ReactElement {
  const { step, tab, more } = useSheet();
  const purpose = PURPOSES.find((kind) => kind === step.kind);
  const shown = purpose !== undefined;
  const now = useShownLineup();
  const lineup = useTables((tables) => lineupOfStep(tables, step)) ?? now;
  const side = useTables((tables) => tab ?? sideOfStep(tables, step, squads));
  return (
    <Layer shown={shown}>
      <Picker
        squads={squads}
        lineup={useWhenShown(shown, lineup)}
        side={useWhenShown(shown, side)}
        purpose={purpose ?? "player"}
        more={more}
        {...size}
      />
    </Layer>
  );
}
