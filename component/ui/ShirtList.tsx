import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import type { Member, Squads } from "@/rules/match/squads";
import { Badge } from "./Badge";
import { kitsOf } from "./kits";

type Props = {
  squads: Squads;
  members: readonly Member[];
  onPick: (member: Member) => void;
  chosenId?: string | null;
};

/** Players to choose from, for anywhere that scrolls. */
export function ShirtList({ squads, members, onPick, chosenId }: Props): ReactElement {
  const kits = kitsOf(squads);
  return (
    <View className="flex-row flex-wrap">
      {members.map((member) => {
        const { code } = squads[member.side].team;
        const chosen = member.id === chosenId;
        return (
          <View key={member.id} className="w-1/2 p-1">
            <Tappable
              role="radio"
              aria-checked={chosen}
              aria-label={`${code} ${member.number} ${member.shirtName}`}
              onPress={() => onPick(member)}
              testID={`player-${member.side}-${member.number}`}
              className={`min-h-12 flex-row items-center gap-2 rounded-lg border px-1.5 active:opacity-60 ${chosen ? "border-blue bg-blue" : "border-line bg-white"}`}
            >
              <Badge text={member.number} color={kits[member.side]} />
              <Text
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                className={`min-w-0 flex-1 text-body font-medium ${chosen ? "text-white" : "text-ink"}`}
              >
                {member.shirtName}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}
