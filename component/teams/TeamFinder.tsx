import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/component/form/Field";
import { TextField } from "@/component/form/TextField";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { List } from "@/component/ui/List";
import type { Side } from "@/rules/core/model";
import { searchTeams, type TeamListing } from "@/rules/teams/teams";
import { readLeague } from "@/state/teams/teams";

/** One row beyond the screen, since rows that swipe are slow to mount. */
const DRAW_DISTANCE = 70;

function NewTeamButtons({
  chosenFor,
  onLeave,
}: {
  chosenFor?: Side;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readable = readLeague() !== null;
  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      <View className="flex-row gap-2">
        <Button
          compact
          grow
          label={t("teams.add")}
          onPress={() => {
            onLeave();
            navigation.navigate("TeamEditor", { chosenFor });
          }}
          testID="add-team"
        />
        <Button
          compact
          grow
          tone="outline"
          label={t("teams.import")}
          disabled={!readable}
          onPress={() => {
            onLeave();
            navigation.navigate("ImportSquad");
          }}
          testID="import-team"
        />
      </View>
      {!readable && <FieldError error={t("teams.squadsUnreadable")} />}
    </View>
  );
}

type Props = {
  listings: readonly TeamListing[];
  renderTeam: (listing: TeamListing) => ReactElement;
  /** The side of the match that a team added here will take. */
  chosenFor?: Side;
};

type ListProps = Props & { query: string; onSearch: (query: string) => void };

function TeamList({ listings, renderTeam, query, onSearch }: ListProps): ReactElement {
  const { t } = useTranslation();
  const found = useMemo(() => searchTeams(listings, query), [listings, query]);
  return (
    <>
      <View className="px-4 pb-3">
        <TextField
          label={t("teams.search")}
          value={query}
          onChangeText={onSearch}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          testID="team-search"
        />
      </View>
      <List
        data={found}
        keyExtractor={({ team }) => team.id}
        renderItem={({ item }) => renderTeam(item)}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="search" title={t("teams.noneFound")} hint={t("teams.noneFoundHint")} />
        }
      />
    </>
  );
}

/** The saved teams under a search field, with the two ways to get another. */
export function TeamFinder(props: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  return (
    <>
      {/* An old search would hide the team that is about to be added. */}
      <NewTeamButtons chosenFor={props.chosenFor} onLeave={() => setQuery("")} />
      {props.listings.length === 0 ? (
        <EmptyState icon="people-outline" title={t("teams.empty")} hint={t("teams.emptyHint")} />
      ) : (
        <TeamList {...props} query={query} onSearch={setQuery} />
      )}
    </>
  );
}
