import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { WordButton } from "@/component/tagging/picker/WordButton";
import { StepLayer } from "@/component/tagging/StepLayer";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { creditName, dotted, entryDetail, entryTitle } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { isEvent, latestEntries } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import type { Credit } from "@/rules/core/settings";
import { formatClock } from "@/rules/core/time";
import { findMember, type Squads } from "@/rules/match/squads";
import { cameBy, isFollowing, oppositeOf, selectFollowed } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { failLastEntry, undoLastEntry } from "@/state/tagging/follow";
import { showLastFive } from "@/state/tagging/sheet";
import { useSettled } from "@/state/tagging/watch";
import { colors } from "@/theme/tokens";
import { Heading, type HeadingText } from "./Heading";

const BUTTON_WIDTH = { roomy: 72, crowded: 56 };

function shortName(squads: Squads, { teamId, playerId }: Credit): string {
  return findMember(squads, playerId)?.shirtName ?? creditName(squads, teamId, null);
}

function invitation(t: TFunction, tables: Tables): HeadingText {
  const action = selectFollowed(tables)?.action;
  if (!action || !isFollowing(tables)) return { title: "" };
  return action.kind === "reception"
    ? { title: t("tagging.follow.start") }
    : { title: t("tagging.follow.eachShirt", { action: nameOf.action(t, action) }) };
}

/** Who has the ball and how it came to him, or else what the last entry is. */
function inWords(t: TFunction, tables: Tables, squads: Squads, last: Entry): HeadingText {
  const time = formatClock(last.clockMs);
  const kind = isEvent(last) && findRow(tables.actionTypes, last.actionTypeId)?.kind;
  if (!isEvent(last) || last.teamId === null || (kind !== "reception" && kind !== "loss")) {
    const detail = dotted(time, entryDetail(t, last, squads));
    return { title: entryTitle(t, last, tables.actionTypes), detail };
  }
  const who = shortName(squads, { teamId: last.teamId, playerId: last.playerId });
  const says = kind === "loss" ? "lostBall" : last.playerId ? "hasBall" : "teamHasBall";
  const came = cameBy(tables);
  const how = came && t(`tagging.follow.by.${came.how}`, { who: shortName(squads, came) });
  return { title: t(`tagging.follow.${says}`, { who }), detail: how ? `${how} · ${time}` : time };
}

/** What the strip shows. `opposite` is what its button would make of the last entry. */
type Words = HeadingText & { opposite: string | undefined; hasEntry: boolean };

function stripWords(t: TFunction, tables: Tables, squads: Squads): Words {
  const [last] = latestEntries(tables, 1);
  const says = oppositeOf(last, tables.actionTypes)?.says;
  const opposite =
    typeof says === "string" ? t(`tagging.follow.${says}`) : says && nameOf.adjective(t, says);
  const heading = last ? inWords(t, tables, squads, last) : invitation(t, tables);
  return { ...heading, opposite, hasEntry: last !== undefined };
}

type Props = { squads: Squads; layout: SheetLayout };

/** The ring answers a touch, and these words come with the next frame. */
const Strip = memo(function Strip({ squads, layout }: Props): ReactElement {
  const { t } = useTranslation();
  const following = useTables(isFollowing);
  const { opposite, hasEntry, ...heading } = useSettled((tables) => stripWords(t, tables, squads));
  const label = opposite ?? t("tagging.follow.lost");
  const lists = layout.quickInList && !layout.showsBoth;
  const width = lists || layout.header.width < 360 ? BUTTON_WIDTH.crowded : BUTTON_WIDTH.roomy;
  return (
    <View style={[styles.strip, following && styles.following]}>
      <Heading {...heading} testID="follow-last" />
      {following && (
        <WordButton
          label={label}
          spoken={t("tagging.follow.mark", { as: label })}
          width={width}
          tone={opposite ? "light" : "idle"}
          onTouch={failLastEntry}
          testID="follow-fail"
        />
      )}
      <WordButton
        label={t("common.undo")}
        width={width}
        tone={hasEntry ? "light" : "idle"}
        waits
        onTouch={undoLastEntry}
        testID="follow-undo"
      />
      {lists && (
        <WordButton
          label={t("tagging.more")}
          spoken={t("tagging.follow.showList")}
          width={width}
          onTouch={showLastFive}
          testID="follow-list"
        />
      )}
    </View>
  );
});

/** The last entry, and what mends it. It has the Follow chip's colour while the shirts rest. */
export function FollowStrip(props: Props): ReactElement | null {
  const exists = useTables(isFollowing) || props.layout.showsBoth;
  return exists ? (
    <StepLayer
      when={(_, { step, listing }) => step.kind === "rest" && !listing}
      box={props.layout.header}
    >
      <Strip {...props} />
    </StepLayer>
  ) : null;
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: "row", alignItems: "center", paddingLeft: 12, paddingRight: 2 },
  following: { backgroundColor: colors.sky },
});
