import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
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
import { findEntry, isEvent, latestEntries } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { formatClock, formatMinute, type MatchFormat } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { isUnfinished } from "@/rules/tagging/unfinished";
import { useTables } from "@/state/core/tables";
import { deleteEntry } from "@/state/tagging/entries";
import { reopenEvent } from "@/state/tagging/questions";
import { useSheet, type Step } from "@/state/tagging/sheet";
import { colors } from "@/theme/tokens";
import { GUTTER, RecentRow, ROW, UNDO, type Part, type RowText } from "./RecentRow";

const COUNT = 5;

const textOf = weakMapMemoize(
  (
    entry: Entry,
    t: TFunction,
    squads: Squads,
    format: MatchFormat,
    actionTypes: Tables["actionTypes"],
    categories: Tables["categories"],
  ): RowText & { undoLabel: string } => {
    const title = entryTitle(t, entry, actionTypes);
    const unfinished = isUnfinished(entry, actionTypes);
    const lacking =
      isEvent(entry) && entry.teamId === null ? "tagging.addPlayer" : "tagging.addOutcome";
    return {
      time: formatClock(entry.clockMs),
      minute: `${periodCode(t, entry.period, format)} ${formatMinute(entry, format)}`,
      title,
      detail: [entryDetail(t, entry, squads), unfinished && t(lacking)].filter(Boolean).join(" · "),
      stripe: stripeOf({ actionTypes, categories }, entry),
      unfinished,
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
  const latest = useTables(useShallow((tables) => latestEntries(tables, COUNT)));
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

/** A row reopens its entry, and its arrow undoes it. Both wait for the finger to lift. */
export function LastFive({ squads, width, shows }: Props): ReactElement {
  const navigation = useNavigation();
  const act = useCallback(
    (entryId: number, part: Part) => {
      const entry = findEntry(useTables.getState(), entryId);
      if (!entry) return;
      if (part === "undo") deleteEntry(entry);
      else if (isEvent(entry)) reopenEvent(entry);
      else navigation.navigate("EntryEditor", { entryId });
    },
    [navigation],
  );
  const split = width - GUTTER - UNDO;
  const partAt = ({ x }: Point): Part => (x > split ? "undo" : "row");
  const placeAt = ({ y }: Point): number => Math.floor(y / ROW);

  function land(at: Point): Finger | undefined {
    const [place, part] = [placeAt(at), partAt(at)];
    const entry = latestEntries(useTables.getState(), COUNT)[place];
    if (!entry) return undefined;
    const across =
      part === "undo" ? { left: split, width: UNDO } : { left: GUTTER, width: split - GUTTER };
    usePressed.setState({ box: { ...across, top: place * ROW, height: ROW } });
    return onRelease(
      at,
      () => act(entry.id, part),
      () => usePressed.setState({ box: null }),
    );
  }

  return (
    <ScrollView>
      <Surface
        scrolls
        onLand={land}
        buttonAt={(at) => `${partAt(at)} ${placeAt(at)}`}
        testID="last-five"
      >
        <Rows squads={squads} shows={shows} act={act} />
        <Pressed />
      </Surface>
    </ScrollView>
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
