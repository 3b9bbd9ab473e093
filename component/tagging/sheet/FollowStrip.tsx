import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { Layer } from "@/component/touch/Layer";
import { useWhenShown } from "@/component/touch/useLater";
import { OUTCOME_LOOK } from "@/component/ui/OutcomeMark";
import { TouchIcon } from "@/component/ui/TouchIcon";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { latestEntries } from "@/rules/core/entries";
import type { Entry } from "@/rules/core/model";
import { formatClock } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { isFollowing, oppositeOf, selectFollowed } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { failLastEntry, undoLastEntry } from "@/state/tagging/follow";
import { showLastFive, useSheet } from "@/state/tagging/sheet";
import { colors } from "@/theme/tokens";
import { Heading } from "./Heading";

type Props = { squads: Squads; last: Entry | undefined; showsBoth: boolean };

const Strip = memo(function Strip({ squads, last, showsBoth }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useTables((tables) => tables.actionTypes);
  const following = useTables(isFollowing);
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
    : {
        title:
          following && followed
            ? t("tagging.follow.start", { action: nameOf.action(t, followed) })
            : "",
      };
  return (
    <View style={[styles.strip, following && styles.following]}>
      <Heading {...heading} testID="follow-last" />
      <TouchIcon
        icon={look.icon}
        color={look.onLight}
        label={t(
          opposite?.outcome === "success"
            ? "tagging.follow.makeSuccess"
            : "tagging.follow.makeFailure",
        )}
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
      {!showsBoth && (
        <TouchIcon
          icon="list"
          color={colors.blue}
          label={t("tagging.follow.showList")}
          onTouch={showLastFive}
          style={styles.button}
          testID="follow-list"
        />
      )}
    </View>
  );
});

function ShownStrip({ squads, layout }: { squads: Squads; layout: SheetLayout }): ReactElement {
  const shown = useSheet(({ step, listing }) => step.kind === "rest" && !listing);
  const [last] = useTables(useShallow((tables) => latestEntries(tables, 1)));
  return (
    <Layer shown={shown} box={layout.header}>
      <Strip squads={squads} last={useWhenShown(shown, last)} showsBoth={layout.showsBoth} />
    </Layer>
  );
}

/** The last entry, and what mends it. It has the Follow chip's colour while the shirts rest. */
export function FollowStrip(props: { squads: Squads; layout: SheetLayout }): ReactElement | null {
  return useTables(isFollowing) || props.layout.showsBoth ? <ShownStrip {...props} /> : null;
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
  },
  following: { backgroundColor: colors.sky },
  button,
  idle: { ...button, backgroundColor: "transparent" },
});
