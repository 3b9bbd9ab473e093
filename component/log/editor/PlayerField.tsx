import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { FoldingField } from "@/component/form/FoldingField";
import { SquadGroups, type SquadGroup } from "@/component/match/SquadGroups";
import { Badge } from "@/component/ui/Badge";
import { kitsOf } from "@/component/ui/kits";
import { Pill } from "@/component/ui/Pill";
import { findMember, shirtLabel, type Member, type Squads } from "@/rules/match/squads";

type Props = {
  label: string;
  squads: Squads;
  playerId: string | null;
  /** The players of that moment. `others` are behind More. */
  offered: readonly SquadGroup[];
  others?: readonly SquadGroup[];
  /** What to do when nobody can be offered. */
  emptyHint: string;
  onPick: (member: Member) => void;
  /** Given where the entry can do without a player. */
  onClear?: () => void;
  startsOpen: boolean;
  error?: string;
  testID: string;
};

function hasAnyone(groups: readonly SquadGroup[]): boolean {
  return groups.some(({ members }) => members.length > 0);
}

export function PlayerField(props: Props): ReactElement {
  const { squads, playerId, offered, others = [], emptyHint, onPick, onClear, ...field } = props;
  const { t } = useTranslation();
  const [more, setMore] = useState(false);
  const player = findMember(squads, playerId);
  return (
    <FoldingField
      {...field}
      value={player?.name}
      spoken={player && `${shirtLabel(squads, player)} ${player.name}`}
      placeholder={t(onClear ? "log.noPlayer" : "log.choose")}
      leading={player && <Badge text={player.number} color={kitsOf(squads)[player.side]} />}
    >
      {(close) => (
        <>
          {!hasAnyone(offered) && <Text className="text-body text-muted">{emptyHint}</Text>}
          <SquadGroups
            squads={squads}
            groups={more ? [...offered, ...others] : offered}
            chosenId={playerId}
            onPick={(member) => {
              onPick(member);
              close();
            }}
          />
          <View className="flex-row flex-wrap gap-2">
            {!more && hasAnyone(others) && (
              <Pill label={t("tagging.more")} onPress={() => setMore(true)} testID="player-more" />
            )}
            {onClear && player && (
              <Pill
                label={t("log.noPlayer")}
                onPress={() => {
                  onClear();
                  close();
                }}
                testID="entry-no-player"
              />
            )}
          </View>
        </>
      )}
    </FoldingField>
  );
}
