import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { ShirtList } from "@/component/ui/ShirtList";
import type { Member, Squads } from "@/rules/match/squads";

export type SquadGroup = { title: string; members: readonly Member[] };

type Props = {
  squads: Squads;
  groups: readonly SquadGroup[];
  chosenId: string | null;
  onPick: (member: Member) => void;
};

/** Players to choose from, under headings. A group with nobody in it is left out. */
export function SquadGroups({ groups, ...list }: Props): ReactElement {
  const filled = groups.filter(({ members }) => members.length > 0);
  return (
    <>
      {filled.map(({ title, members }, at) => (
        <View key={at} className="gap-1">
          <Text role="heading" className="text-caption font-semibold text-muted">
            {title}
          </Text>
          <View role="radiogroup" aria-label={title} className="-mx-1">
            <ShirtList members={members} {...list} />
          </View>
        </View>
      ))}
    </>
  );
}
