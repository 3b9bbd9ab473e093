import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { SquadGroups } from "@/component/match/SquadGroups";
import { Pill } from "@/component/ui/Pill";
import { SIDES } from "@/rules/core/model";
import type { Credit } from "@/rules/core/settings";
import { hasLeft, lineupAt } from "@/rules/match/lineup";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { selectDefault } from "@/rules/tagging/attribution";
import { useTables } from "@/state/core/tables";
import { setDefault } from "@/state/tagging/entries";

function Choices({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineup = useTables((tables) => lineupAt(tables));
  const { boundPlayerId, boundTeamId } = useTables(useShallow(selectDefault));
  const groups = [squads.home, squads.away].map(({ team, members }) => ({
    title: team.name,
    members: members.filter(({ id }) => id === boundPlayerId || !hasLeft(lineup, id)),
  }));
  const choose = (credit: Credit | null): void => {
    if (!navigation.isFocused()) return;
    setDefault(credit);
    navigation.goBack();
  };
  return (
    <>
      <Text className="text-body text-muted">{t("settings.defaultHint")}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Pill
          label={t("settings.noDefault")}
          selected={(boundPlayerId ?? boundTeamId) === null}
          onPress={() => choose(null)}
          testID="default-none"
        />
        {SIDES.map((side) => (
          <Pill
            key={side}
            label={squads[side].team.name}
            selected={squads[side].team.id === boundTeamId}
            onPress={() => choose({ teamId: squads[side].team.id, playerId: null })}
            testID={`default-${side}`}
          />
        ))}
      </View>
      <SquadGroups
        squads={squads}
        groups={groups}
        chosenId={boundPlayerId}
        onPick={({ id, teamId }) => choose({ teamId, playerId: id })}
      />
    </>
  );
}

export function DefaultPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  return (
    <PushedScreen title={t("settings.defaultTitle")}>
      {squads ? <Choices squads={squads} /> : <NoMatch />}
    </PushedScreen>
  );
}
