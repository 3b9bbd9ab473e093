import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { ChoiceField, choicesOf } from "@/component/form/ChoiceField";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { ClubRow } from "@/component/teams/ClubRow";
import { EmptyState } from "@/component/ui/EmptyState";
import { List } from "@/component/ui/List";
import type { League } from "@/rules/teams/bundled";
import { readLeague } from "@/state/teams/teams";

function Clubs({ league: { season, divisions } }: { league: League }): ReactElement {
  const { t } = useTranslation();
  const names = divisions.map(({ name }) => name);
  const [chosen, setChosen] = useState(names[0]);
  return (
    <>
      <View className="px-4 pb-3 pt-2">
        <ChoiceField
          label={t("teams.division", { season })}
          choices={choicesOf("division", names)}
          value={chosen}
          onChange={setChosen}
        />
      </View>
      <List
        key={chosen}
        data={divisions.find(({ name }) => name === chosen)?.teams}
        keyExtractor={(club) => club.name}
        renderItem={({ item }) => <ClubRow club={item} />}
        ListFooterComponent={
          <Text className="p-4 text-caption text-muted">{t("settings.credit.squads")}</Text>
        }
      />
    </>
  );
}

export function ImportSquadScreen(): ReactElement {
  const { t } = useTranslation();
  const league = readLeague();
  return (
    <PushedScreen title={t("teams.import")} scrolls={false}>
      {league ? (
        <Clubs league={league} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t("teams.noSquads")}
          hint={t("teams.squadsUnreadable")}
        />
      )}
    </PushedScreen>
  );
}
