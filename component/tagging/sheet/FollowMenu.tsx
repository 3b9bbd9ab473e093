import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField } from "@/component/form/ChoiceField";
import { ActionChoices, PillGroup } from "@/component/library/ActionChoices";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { SIDES, type ActionType } from "@/rules/core/model";
import { adjectiveFor, offeredAdjectives } from "@/rules/library/library";
import { RECEPTION } from "@/rules/library/presets";
import { selectSquads } from "@/rules/match/squads";
import { isFollowing, selectBoard, selectFollowed, type Board } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { chooseBoard, chooseFollowed } from "@/state/tagging/follow";
import { toggleMoving } from "@/state/tagging/picker";
import { closeSheet, showTeamTab, toggleMenu } from "@/state/tagging/sheet";

function Boards(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const chosen = useTables((tables) => (isFollowing(tables) ? selectBoard(tables) : undefined));
  const boards: [Board, string][] = [
    ["both", t("tagging.follow.board.both")],
    ...SIDES.map((side): [Board, string] => [
      side,
      t("tagging.follow.board.one", { team: squads?.[side].team.code }),
    ]),
    ["teams", t("tagging.follow.board.teams")],
  ];
  return (
    <ChoiceField
      label={t("tagging.follow.board.title")}
      choices={boards.map(([value, label]) => ({ value, label, testID: `follow-${value}` }))}
      value={chosen}
      onChange={chooseBoard}
    />
  );
}

function showSquads(): void {
  const board = selectBoard(useTables.getState());
  closeSheet();
  showTeamTab(board === "away" ? "away" : "home");
}

function Links(): ReactElement {
  const { t } = useTranslation();
  return (
    <PillGroup>
      {useTables(isFollowing) && (
        <>
          <Pill label={t("tagging.follow.squads")} onPress={showSquads} testID="player-more" />
          <Pill label={t("tagging.moveTitle")} onPress={toggleMoving} testID="move-shirts" />
        </>
      )}
      <Pill
        label={t("tagging.planTitle")}
        onPress={() => toggleMenu("plan")}
        testID="follow-plan"
      />
    </PillGroup>
  );
}

/** What a shirt records: who has the ball, or any action with any adjective. */
function Recorded(): ReactElement {
  const { t } = useTranslation();
  const followed = useTables(selectFollowed);
  const action = followed?.action.id === RECEPTION ? undefined : followed?.action;
  const [choosing, setChoosing] = useState(false);
  const adjectives = action ? offeredAdjectives(action) : [];

  function choose(picked?: ActionType): void {
    setChoosing(false);
    const adjective = picked && adjectiveFor(picked, "success")?.key;
    chooseFollowed(picked && { actionTypeId: picked.id, adjective: adjective ?? null });
  }

  return (
    <>
      <ChoiceField
        label={t("tagging.follow.records")}
        choices={[
          { value: false, label: t("tagging.follow.whoHasBall"), testID: "follow-receptions" },
          {
            value: true,
            label: action ? nameOf.action(t, action) : t("tagging.follow.anAction"),
            testID: "follow-action",
          },
        ]}
        value={choosing || action !== undefined}
        onChange={(other) => (other ? setChoosing(true) : choose())}
      />
      {choosing && (
        <ActionChoices
          offers={({ id, hidden }) => !hidden && id !== RECEPTION}
          chosenId={action?.id ?? null}
          onPick={choose}
        />
      )}
      {action && adjectives.length > 0 && !choosing && (
        <ChoiceField<string | null>
          label={t("tagging.follow.adjective")}
          choices={[
            ...adjectives.map((adjective) => {
              const label = nameOf.adjective(t, adjective);
              return { value: adjective.key, label, testID: `follow-adjective-${label}` };
            }),
            { value: null, label: t("tagging.follow.asks"), testID: "follow-asks" },
          ]}
          value={followed?.variant?.key ?? null}
          onChange={(adjective) => chooseFollowed({ actionTypeId: action.id, adjective })}
        />
      )}
      {action && <Button compact label={t("tagging.done")} onPress={closeSheet} testID="confirm" />}
    </>
  );
}

/** The caret's menu. Any choice in it turns Follow on. */
export function FollowMenu(): ReactElement {
  return (
    <View className="gap-3 pb-2">
      <Boards />
      <Recorded />
      <Links />
    </View>
  );
}
