import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import type { Side } from "@/rules/core/model";
import { findMember, otherSide, type Member, type Squads } from "@/rules/match/squads";
import { SquadGroups } from "./SquadGroups";

type Props = {
  squads: Squads;
  chosenId: string | null;
  /** The squad to list first while nobody is chosen. */
  side?: Side | null;
  /** The pill that chooses nobody. */
  nobody: { label: string; testID: string };
  onPick: (member: Member | null) => void;
};

/** Nobody, or anyone of either squad. The second squad is a long scroll away, so a pill brings it up. */
export function PlayerChoices({ squads, chosenId, side, nobody, onPick }: Props): ReactElement {
  const [first, setFirst] = useState(findMember(squads, chosenId)?.side ?? side ?? "home");
  const second = squads[otherSide(first)];
  const groups = [squads[first], second].map(({ team, members }) => ({
    title: team.name,
    members,
  }));
  return (
    <>
      <View className="flex-row gap-2">
        <Pill
          {...nobody}
          selected={chosenId === null}
          onPress={() => onPick(null)}
          className="flex-1"
        />
        <Pill
          icon="swap-vertical"
          label={second.team.name}
          onPress={() => setFirst(second.side)}
          className="flex-1"
          testID="other-squad"
        />
      </View>
      <SquadGroups squads={squads} groups={groups} chosenId={chosenId} onPick={onPick} />
    </>
  );
}
