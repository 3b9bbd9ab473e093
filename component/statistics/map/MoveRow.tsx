import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowCard } from "@/component/log/RowCard";
import { StarButton } from "@/component/log/StarButton";
import { xgText } from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { IconButton } from "@/component/ui/IconButton";
import { dotted, entryDetail, entryTitle } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { MatchEvent } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import { findMember } from "@/rules/match/squads";
import type { Move } from "@/rules/statistics/moves";
import { selectXg } from "@/rules/statistics/xg";
import { setSelection } from "@/state/log/selection";
import { showInStatistics } from "@/state/statistics/statistics";
import { colors } from "@/theme/tokens";

const MOST_NAMES = 6;

function whoMade({ squads }: Review, { playerId, teamId }: MatchEvent): string {
  const team = [squads.home.team, squads.away.team].find(({ id }) => id === teamId);
  return findMember(squads, playerId)?.shirtName ?? team?.code ?? "";
}

function originText(t: TFunction, { tables, squads }: Review, { origin, cause }: Move): string {
  if (!cause) return origin ? t("statistics.pitchView.origin.openPlay") : "";
  if (origin === "afterLoss")
    return t("statistics.pitchView.lostBy", { who: entryDetail(t, cause, squads) });
  const action = findRow(tables.actionTypes, cause.actionTypeId);
  return action ? nameOf.action(t, action) : "";
}

/** Such as `Nzonzi → Pogba → Mbappé`. Nothing for a move of one player. */
function chainText(review: Review, { touches }: Move): string {
  const names = touches
    .filter((touch, at) => touch.playerId !== touches[at - 1]?.playerId)
    .map((touch) => whoMade(review, touch));
  if (names.length < 2) return "";
  return [...(names.length > MOST_NAMES ? ["…"] : []), ...names.slice(-MOST_NAMES)].join(" → ");
}

type Props = { review: Review; move: Move; chosen: boolean };

/** A shot with its origin. A tap draws its move, and names the players in it. */
export const MoveRow = memo(function MoveRow({ review, move, chosen }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tables, kits } = review;
  const { shot } = move;
  const action = findRow(tables.actionTypes, shot.actionTypeId);
  const adjective = action && findAdjective(action, shot.adjective);
  const result = adjective
    ? nameOf.adjective(t, adjective)
    : entryTitle(t, shot, tables.actionTypes);
  const title = dotted(whoMade(review, shot), result);
  const minute = formatMinute(shot, selectFormat(tables));
  const xg = selectXg(tables).get(shot.id);
  const facts = dotted(originText(t, review, move), xg !== undefined && `xG\u00a0${xgText(xg)}`);

  function watch(): void {
    setSelection({ ids: [shot.id] });
    navigation.navigate("Video", { watch: true }, { pop: true });
  }

  return (
    <View className="pb-1.5">
      <RowCard
        clockMs={shot.clockMs}
        minute={minute}
        stripe={kits[move.owner]}
        title={title}
        detail={[facts, chosen && chainText(review, move)].filter(Boolean).join("\n")}
        chosen={chosen}
        whole
        onPress={() => showInStatistics({ shotId: shot.id })}
        testID="move-row"
      >
        <StarButton entry={shot} name={`${title}, ${minute}`} />
        {tables.videos.length > 0 && (
          <IconButton
            icon="play-circle"
            color={colors.primary}
            label={t("statistics.pitchView.watchClip", { shot: title, minute })}
            onPress={watch}
            testID="move-clip"
          />
        )}
      </RowCard>
    </View>
  );
});
