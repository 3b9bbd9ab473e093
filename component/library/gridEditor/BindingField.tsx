import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { ChoiceField } from "@/component/form/ChoiceField";
import { Field } from "@/component/form/Field";
import { Pill } from "@/component/ui/Pill";
import { findRow } from "@/rules/core/change";
import { SIDES } from "@/rules/core/model";
import { isBound, UNBOUND, type Binding } from "@/rules/library/cellEdits";
import { bindableTeams } from "@/rules/match/squads";
import { playersOf } from "@/rules/teams/players";
import { shirtNamesOf } from "@/rules/teams/shirtNames";
import { useTables } from "@/state/core/tables";

/** The match's two teams. The rest wait behind one pill, as a whole league may be saved. */
const FIRST_TEAMS = 2;

type Props = { value: Binding; onChange: (binding: Binding) => void };

/** Whom a button credits: nobody yet, a side, any saved team, or one of that team's players. */
export function BindingField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const teams = useTables(useShallow(bindableTeams));
  const player = useTables((tables) => findRow(tables.players, value.boundPlayerId));
  const teamId = player?.teamId ?? value.boundTeamId;
  const offered = teams.filter((team, at) => showsAll || at < FIRST_TEAMS || team.id === teamId);
  const squad = useTables(useShallow((tables) => (teamId ? playersOf(tables, teamId) : [])));
  const shirtNames = shirtNamesOf(squad);
  const bind = (fields: Partial<Binding>): void => onChange({ ...UNBOUND, ...fields });

  return (
    <View className="gap-3">
      <Field label={t("library.grids.who")}>
        <View className="flex-row flex-wrap gap-2">
          <Pill
            label={t("library.grids.ask")}
            selected={!isBound(value)}
            onPress={() => bind({})}
            testID="bind-none"
          />
          {SIDES.map((boundSide) => (
            <Pill
              key={boundSide}
              label={t(`library.grids.side.${boundSide}`)}
              selected={value.boundSide === boundSide}
              onPress={() => bind({ boundSide })}
              testID={`bind-${boundSide}`}
            />
          ))}
          {offered.map((team) => (
            <Pill
              key={team.id}
              icon="shirt-outline"
              label={team.name}
              selected={team.id === teamId}
              onPress={() => {
                setShowsAll(false);
                if (team.id !== teamId) bind({ boundTeamId: team.id });
              }}
              testID={`bind-team-${team.name}`}
            />
          ))}
          {offered.length < teams.length && (
            <Pill
              icon="chevron-down"
              label={t("library.grids.otherTeams")}
              onPress={() => setShowsAll(true)}
              testID="bind-other-teams"
            />
          )}
        </View>
        {squad.length === 0 && (
          <Text className="text-caption text-muted">
            {t(value.boundSide ? "library.grids.sideHint" : "library.grids.playerHint")}
          </Text>
        )}
      </Field>
      {squad.length > 0 && (
        <ChoiceField
          label={t("library.grids.player")}
          choices={[
            { value: null, label: t("library.grids.wholeTeam"), testID: "bind-whole-team" },
            ...squad.map(({ id, number, name }) => ({
              value: id,
              label: `${number} ${shirtNames.get(id) ?? name}`,
              testID: `bind-player-${number}`,
            })),
          ]}
          value={value.boundPlayerId}
          onChange={(id) => bind(id === null ? { boundTeamId: teamId } : { boundPlayerId: id })}
        />
      )}
    </View>
  );
}
