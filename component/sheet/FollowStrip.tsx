import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { Layer } from "@/component/touch/Layer";
import { TouchIcon } from "@/component/touch/TouchIcon";
import { useWhenShown } from "@/component/touch/useWhenShown";
import { OUTCOME_LOOK } from "@/component/ui/OutcomeMark";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { formatClock } from "@/rules/clock/time";
import type { Entry } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { latestEntries } from "@/rules/tagging/entries";
import { isFollowing, oppositeOf, selectFollowed } from "@/rules/tagging/follow";
import { failLastEntry, undoLastEntry } from "@/state/follow";
import { showLastFive, useSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { colors } from "@/theme/tokens";
import { Heading } from "./Heading";

type Props = { squads: Squads; last: Entry | undefined; spread: boolean };

const Strip = memo(function Strip({ squads, last, spread }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useTables((tables) => tables.actionTypes);
  const followed = useTables(selectFollowed)?.action;
  const opposite = oppositeOf(last, actions);
  const look = OUTCOME_LOOK[opposite?.outcome ?? "failure"];
  const heading = last
    ? {
        title: entryTitle(t, last, actions),
        detail: [formatClock(last.clockMs), entryDetail(t, last, squads)]
          .filter(Boolean)
          .join(" · "),
      }
    : { title: t("tagging.followStart", { action: followed ? nameOf.action(t, followed) : "" }) };
  return (
    <View style={styles.strip}>
      <Heading {...heading} testID="follow-last" />
      <TouchIcon
        icon={look.icon}
        color={look.onLight}
        label={t(opposite?.outcome === "success" ? "tagging.makeSuccess" : "tagging.makeFailure")}
        onTouch={failLastEntry}
        style={opposite ? styles.button : styles.idle}
        testID="follow-fail"
      />
      <TouchIcon
        waits
        icon="arrow-undo-outline"
        color={colors.blue}
        label={t("common.undo")}
        onTouch={undoLastEntry}
        style={last ? styles.button : styles.idle}
        testID="follow-undo"
      />
      {!spread && (
        <TouchIcon
          icon="list"
          color={colors.blue}
          label={t("tagging.showList")}
          onTouch={showLastFive}
          style={styles.button}
          testID="follow-list"
        />
      )}
    </View>
  );
});

function Following({ squads, layout }: { squads: Squads; layout: SheetLayout }): ReactElement {
  const shown = useSheet(({ step, listing }) => step.kind === "rest" && !listing);
  const [last] = useTables(useShallow((tables) => latestEntries(tables, 1)));
  return (
    <Layer shown={shown} box={layout.header}>
      <Strip squads={squads} last={useWhenShown(shown, last)} spread={layout.spread} />
    </Layer>
  );
}

/** Above the resting shirts, in the colour of the Follow chip: the last entry, and what mends it. */
export function FollowStrip(props: { squads: Squads; layout: SheetLayout }): ReactElement | null {
  return useTables(isFollowing) ? <Following {...props} /> : null;
}

const button = {
  width: 48,
  borderRadius: 22,
  borderWidth: 2,
  borderColor: colors.sky,
  backgroundColor: colors.white,
};

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    paddingRight: 4,
    backgroundColor: colors.sky,
  },
  button,
  idle: { ...button, backgroundColor: colors.sky },
});
