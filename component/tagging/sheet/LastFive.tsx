import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { weakMapMemoize } from "reselect";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { onRelease, type Finger } from "@/component/touch/fingers";
import { Surface } from "@/component/touch/Surface";
import { useLater, useWhenShown } from "@/component/touch/useLater";
import type { Box } from "@/component/ui/box";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { stripeOf } from "@/component/ui/stripeOf";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { periodCode } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import { findEntry, isEvent } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { formatClock, formatMinute, type MatchFormat } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { selectLastFive } from "@/rules/tagging/lastFive";
import { missingFrom } from "@/rules/tagging/unfinished";
import { useTables } from "@/state/core/tables";
import { deleteEntry } from "@/state/tagging/entries";
import { useAsksPlan } from "@/state/tagging/plan";
import { reopenEvent } from "@/state/tagging/questions";
import { useSheet, type Step } from "@/state/tagging/sheet";
import { toggleStar } from "@/state/tagging/stars";
import { colors } from "@/theme/tokens";
import { NewestInView } from "./NewestInView";
import { PlanQuestion } from "./PlanMenu";
import {
  GUTTER,
  RecentRow,
  ROW,
  STAR,
  UNDO,
  type Part,
  type RowButtons,
  type RowText,
} from "./RecentRow";

const textOf = weakMapMemoize(
  (
    entry: Entry,
    t: TFunction,
    squads: Squads,
    format: MatchFormat,
    actionTypes: Tables["actionTypes"],
    categories: Tables["categories"],
  ): RowText & RowButtons => {
    const title = entryTitle(t, entry, actionTypes);
    const missing = missingFrom(entry, actionTypes);
    return {
      time: formatClock(entry.clockMs),
      minute: `${periodCode(t, entry.period, format)} ${formatMinute(entry, format)}`,
      title,
      detail: [entryDetail(t, entry, squads), missing && t(`tagging.missing.${missing}`)]
        .filter(Boolean)
        .join(" · "),
      stripe: stripeOf({ actionTypes, categories }, entry),
      unfinished: missing !== undefined,
      starred: entry.starred === true,
      starLabel: `${t(entry.starred ? "common.star.remove" : "common.star.add")}: ${title}`,
      undoLabel: t("tagging.undoEntry", { entry: title }),
    };
  },
);

type RowsProps = {
  squads: Squads;
  shows: (step: Step) => boolean;
  act: (id: number, part: Part) => void;
};

function Rows({ squads, shows, act }: RowsProps): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const [format, actions, categories] = useTables(
    useShallow((tables) => [selectFormat(tables), tables.actionTypes, tables.categories] as const),
  );
  const latest = useTables(useShallow(selectLastFive));
  const entries = useWhenShown(
    useSheet(({ step }) => shows(step)),
    latest,
  );
  // After an undo the gap closes at once, and the row that joins at the foot comes a frame later.
  const oldest = useLater(entries.at(-1)?.id ?? 0);
  if (entries.length === 0) return <EmptyNote text={t("tagging.nothingYet")} />;
  return entries
    .filter(({ id }) => id >= oldest)
    .map((entry, at) => (
      <RecentRow
        key={entry.id}
        id={entry.id}
        place={at + 1}
        act={act}
        {...textOf(entry, t, squads, format, actions, categories)}
      />
    ));
}

/** The part of a row that is under a finger. */
const usePressed = create<{ box: Box | null }>(() => ({ box: null }));

function Pressed(): ReactElement {
  return <View style={[styles.pressed, usePressed((state) => state.box)]} />;
}

type Props = { squads: Squads; width: number; shows: (step: Step) => boolean };

/** A row reopens its entry, its star stars it, and its arrow undoes it. All wait for the lift. */
export function LastFive({ squads, width, shows }: Props): ReactElement {
  const navigation = useNavigation();
  const asksPlan = useAsksPlan();
  const act = useCallback(
    (entryId: number, part: Part) => {
      const entry = findEntry(useTables.getState(), entryId);
      if (!entry) return;
      if (part === "undo") deleteEntry(entry);
      else if (part === "star") toggleStar(entryId);
      else if (isEvent(entry)) reopenEvent(entry);
      else navigation.navigate("EntryEditor", { entryId });
    },
    [navigation],
  );
  const undoAt = width - GUTTER - UNDO;
  const starAt = undoAt - STAR;
  const across = {
    row: { left: GUTTER, width: starAt - GUTTER },
    star: { left: starAt, width: STAR },
    undo: { left: undoAt, width: UNDO },
  };
  const partAt = ({ x }: Point): Part => (x > undoAt ? "undo" : x > starAt ? "star" : "row");
  const placeAt = ({ y }: Point): number => Math.floor(y / ROW);

  function land(at: Point): Finger | undefined {
    const [place, part] = [placeAt(at), partAt(at)];
    const entry = selectLastFive(useTables.getState())[place];
    if (!entry) return undefined;
    usePressed.setState({ box: { ...across[part], top: place * ROW, height: ROW } });
    return onRelease(
      at,
      () => act(entry.id, part),
      () => usePressed.setState({ box: null }),
    );
  }

  return (
    <NewestInView>
      {asksPlan ? (
        <PlanQuestion />
      ) : (
        <Surface
          scrolls
          onLand={land}
          buttonAt={(at) => `${partAt(at)} ${placeAt(at)}`}
          testID="last-five"
        >
          <Rows squads={squads} shows={shows} act={act} />
          <Pressed />
        </Surface>
      )}
    </NewestInView>
  );
}

const styles = StyleSheet.create({
  pressed: {
    position: "absolute",
    borderRadius: 8,
    backgroundColor: colors.black,
    opacity: 0.15,
    pointerEvents: "none",
  },
});
