import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Chip } from "@/component/ui/Chip";
import { creditName } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import type { ActionType } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { selectActiveGrid } from "@/rules/library/library";
import { RECEPTION } from "@/rules/library/presets";
import { isOnPitch } from "@/rules/match/lineup";
import { findMember, shirtLabel, type Squads } from "@/rules/match/squads";
import { creditOf, defaultIn } from "@/rules/tagging/attribution";
import { isFollowing, selectBoard, selectFollowed, type Board } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { toggleFollow } from "@/state/tagging/follow";
import { toggleMenu } from "@/state/tagging/sheet";
import { useShownLineup } from "@/state/tagging/shownLineup";
import { colors } from "@/theme/tokens";

/** It says when its player is not on the pitch, and goes dark once he can no longer be credited. */
function DefaultChip({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const lineup = useShownLineup();
  const holder = useTables(useShallow((tables) => defaultIn(selectSettings(tables), lineup)));
  const member = findMember(squads, holder.boundPlayerId);
  const hasLineup = lineup.slots.some(({ side }) => side === member?.side);
  const isOff = member !== undefined && hasLineup && !isOnPitch(lineup, member.id);
  const who = isOff
    ? t("tagging.notOnPitch", { who: shirtLabel(squads, member) })
    : creditName(squads, holder.boundTeamId, holder.boundPlayerId) || t("tagging.noDefault");
  const credits = creditOf(holder, squads, lineup) !== null;
  return (
    <Chip
      grow
      text={who}
      spoken={t("tagging.defaultLabel", { who })}
      fill={credits ? (isOff ? colors.amber : colors.sky) : undefined}
      onTouch={() => toggleMenu("default")}
      testID="default-chip"
    />
  );
}

function GridChip(): ReactElement {
  const { t } = useTranslation();
  const grid = useTables(selectActiveGrid);
  const name = grid ? `${nameOf.grid(t, grid)} ${grid.rows}×${grid.cols}` : t("tagging.gridsTitle");
  return (
    <Chip
      grow
      text={name}
      spoken={t("tagging.gridLabel", { name })}
      onTouch={() => toggleMenu("grids")}
      testID="grid-switcher"
    />
  );
}

/** What the chip says of Follow while it is on: the action, if it is no reception, or the board. */
function followDetail(t: TFunction, squads: Squads, board: Board, action?: ActionType): string {
  if (action && action.id !== RECEPTION) return nameOf.action(t, action);
  return board === "both" || board === "teams"
    ? t(`tagging.follow.short.${board}`)
    : squads[board].team.code;
}

/** One pill in two parts: the first turns Follow on and off, and the caret opens its menu. */
function FollowChip({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const on = useTables(isFollowing);
  const [followed, board] = [useTables(selectFollowed), useTables(selectBoard)];
  const what = followDetail(t, squads, board, followed?.action);
  const text = on ? t("tagging.follow.following", { what }) : t("tagging.follow.name");
  const fill = on ? colors.sky : undefined;
  return (
    <>
      <Chip
        grow
        text={text}
        spoken={text}
        icon={on ? "checkmark" : "football-outline"}
        pressed={on}
        fill={fill}
        faceStyle={styles.firstPart}
        onTouch={toggleFollow}
        testID="follow-toggle"
      />
      <Chip
        spoken={t("tagging.follow.menu")}
        fill={fill}
        faceStyle={styles.secondPart}
        onTouch={() => toggleMenu("follow")}
        testID="follow-menu"
      />
    </>
  );
}

export const ChipBar = memo(function ChipBar({ squads }: { squads: Squads }): ReactElement {
  return (
    <View style={styles.bar}>
      <DefaultChip squads={squads} />
      <GridChip />
      <FollowChip squads={squads} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  firstPart: {
    marginRight: 1,
    paddingRight: 2,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  secondPart: { marginLeft: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
