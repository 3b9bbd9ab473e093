import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { PlayerChoices } from "@/component/match/PlayerChoices";
import { Pill } from "@/component/ui/Pill";
import { SIDES, type Side } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { selectSquads } from "@/rules/match/squads";
import { selectPlan, type Plan } from "@/rules/tagging/plan";
import { useTables } from "@/state/core/tables";
import { choosePlan } from "@/state/tagging/plan";

/** The answers to "What will you tag?", with the one that holds now filled. */
export function PlanMenu(): ReactElement | null {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const current = useTables(selectPlan);
  const { defaultPlayerId } = useTables(selectSettings);
  const [naming, setNaming] = useState(false);
  if (!squads) return null;

  if (naming) {
    return (
      <PlayerChoices
        squads={squads}
        chosenId={defaultPlayerId ?? ""}
        nobody={{ label: t("common.back"), testID: "plan-back" }}
        onPick={(member) =>
          member
            ? choosePlan("player", { teamId: member.teamId, playerId: member.id })
            : setNaming(false)
        }
      />
    );
  }
  const answer = (plan: Plan, label: string): ReactElement => (
    <Pill
      key={plan}
      label={label}
      selected={plan === current}
      onPress={() => (plan === "player" ? setNaming(true) : choosePlan(plan))}
      className="min-h-14 grow basis-2/5"
      testID={`plan-${plan}`}
    />
  );
  const named = (plan: Exclude<Plan, Side>): ReactElement =>
    answer(plan, t(`tagging.plan.${plan}`));
  return (
    <View className="flex-row flex-wrap gap-2">
      {named("moments")}
      {named("possession")}
      {SIDES.map((side) => answer(side, t("tagging.plan.team", { team: squads[side].team.code })))}
      {named("both")}
      {named("player")}
    </View>
  );
}

/** Before kickoff the last five are empty, and their room asks the question. */
export function PlanQuestion(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-4 py-2" testID="plan-question">
      <Text role="heading" maxFontSizeMultiplier={1.1} className="text-card font-bold text-ink">
        {t("tagging.planTitle")}
      </Text>
      <PlanMenu />
    </View>
  );
}
