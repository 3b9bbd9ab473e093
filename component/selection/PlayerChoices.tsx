import type { ReactElement } from "react";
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

/** Nobody, or anyone of either squad. */
export function PlayerChoices({ squads, chosenId, side, nobody, onPick }: Props): ReactElement {
  const first = findMember(squads, chosenId)?.side ?? side ?? "home";
  const groups = [squads[first], squads[otherSide(first)]].map(({ team, members }) => ({
    title: team.name,
    members,
  }));
  return (
    <>
      <Pill {...nobody} selected={chosenId === null} onPress={() => onPick(null)} />
      <SquadGroups squads={squads} groups={groups} chosenId={chosenId} onPick={onPick} />
    </>
  );
}
