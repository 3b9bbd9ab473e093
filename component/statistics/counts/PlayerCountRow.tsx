import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { variantName } from "@/component/log/selectionWords";
import { Pickable } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { Badge } from "@/component/ui/Badge";
import { nameOf } from "@/i18n/names";
import type { ActionType } from "@/rules/core/model";
import type { PlayerCountLine } from "@/rules/statistics/counts";
import {
  countOf,
  frequentActions,
  variantsOf,
  variantSubject,
  type Tally,
} from "@/rules/statistics/tally";

type Props = { review: Review; line: PlayerCountLine; action: ActionType | undefined };

const MOST_FREQUENT = 3;

/** An action's adjectives or, of all events, the most frequent actions. */
function detailOf(t: TFunction, tally: Tally, action: ActionType | undefined): string {
  if (action) {
    return variantsOf(tally, action)
      .map((variant) => {
        const { count } = countOf(tally, variantSubject(action, variant));
        return `${variantName(t, variant)}\u00a0${count}`;
      })
      .join(" · ");
  }
  const listed = frequentActions(tally)
    .slice(0, MOST_FREQUENT)
    .map((each) => `${nameOf.action(t, each)}\u00a0${countOf(tally, { actionId: each.id }).count}`)
    .join(" · ");
  return tally.actions.size > MOST_FREQUENT ? `${listed}\u00a0…` : listed;
}

export function PlayerCountRow({ review: { squads, kits }, line, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { owner, tally } = line;
  const isTeam = line.kind === "team";
  const member = line.kind === "player" ? line.member : undefined;
  const team = owner === "none" ? t("statistics.noTeam") : squads[owner].team.name;
  const name = member?.name ?? (isTeam ? team : t("statistics.noPlayer"));
  const id = isTeam ? owner : `${owner}-${member?.number ?? "none"}`;
  const { count, selection } = countOf(
    tally,
    action ? { actionId: action.id } : { figure: "events" },
  );
  const detail = detailOf(t, tally, action);
  return (
    <Pickable
      selection={selection}
      label={`${name} ${count}. ${detail}`}
      className={`mx-4 flex-row items-center gap-3 px-2 py-1 ${isTeam ? "my-1 bg-field" : ""}`}
    >
      {member && <Badge text={member.number} color={kits[owner]} />}
      <View className="flex-1">
        <Text className={`text-body text-ink ${isTeam ? "font-bold" : "font-medium"}`}>{name}</Text>
        {detail ? (
          <Text testID={`player-detail-${id}`} className="text-caption text-muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text testID={`player-total-${id}`} className="text-body font-bold text-ink">
        {count}
      </Text>
    </Pickable>
  );
}
