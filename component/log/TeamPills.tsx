import { memo, type ReactElement } from "react";
import { Pill } from "@/component/ui/Pill";
import { SIDES, type Side } from "@/rules/core/model";
import type { Owner } from "@/rules/match/owner";
import type { Squads } from "@/rules/match/squads";

/** `id` starts the pills' testIDs. */
type Props = { squads: Squads; chosen: Owner | null; onChoose: (side: Side) => void; id: string };

/** The two teams by their codes, to go in a row. */
export const TeamPills = memo(function TeamPills(props: Props): ReactElement[] {
  const { squads, chosen, onChoose, id } = props;
  return SIDES.map((side) => (
    <Pill
      key={side}
      label={squads[side].team.code}
      spoken={`${squads[side].team.code}, ${squads[side].team.name}`}
      selected={side === chosen}
      onPress={() => onChoose(side)}
      testID={`${id}-${side}`}
    />
  ));
});
