import { useNavigation } from "@react-navigation/native";
import { range } from "d3-array";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { Marker } from "@/component/tagging/Marker";
import { Surface, type Placed } from "@/component/tagging/Surface";
import { onRelease, type Finger } from "@/component/touch/fingers";
import { useLater } from "@/component/touch/useLater";
import { cutLeft, type Box } from "@/component/ui/box";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { stripeOf } from "@/component/ui/stripeOf";
import { selectFormat } from "@/rules/core/currentMatch";
import { findEntry, isEvent } from "@/rules/core/entries";
import type { Point } from "@/rules/core/pitch";
import type { Squads } from "@/rules/match/squads";
import { LISTED, selectLastFive } from "@/rules/tagging/lastFive";
import { useTables } from "@/state/core/tables";
import { deleteEntry } from "@/state/tagging/entries";
import { useAsksPlan } from "@/state/tagging/plan";
import { reopenEvent } from "@/state/tagging/questions";
import { toggleStar } from "@/state/tagging/stars";
import { useSettled } from "@/state/tagging/watch";
import { NewestInView } from "./NewestInView";
import { PlanQuestion } from "./PlanMenu";
import { GUTTER, PARTS, RecentRow, ROW, STAR, UNDO, type Part } from "./RecentRow";

type RowsProps = { squads: Squads; act: (id: number, part: Part) => void };

function Rows({ squads, act }: RowsProps): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const [latest, rests] = useSettled((now, { step }) => [now, step.kind === "rest"] as const);
  // Behind a question, the rows let its heading go first.
  const earlier = useLater(latest);
  const tables = rests ? latest : earlier;
  const entries = selectLastFive(tables);
  if (entries.length === 0) return <EmptyNote text={t("tagging.nothingYet")} />;
  return entries.map((entry, at) => (
    <RecentRow
      key={entry.id}
      entry={entry}
      place={at + 1}
      squads={squads}
      format={selectFormat(tables)}
      actionTypes={tables.actionTypes}
      stripe={stripeOf(tables, entry)}
      act={act}
    />
  ));
}

type RowButton = Placed & { place: number; part: Part };

function buttonsIn(width: number): RowButton[] {
  return range(LISTED).flatMap((place) => {
    const whole = { left: 0, top: place * ROW, width, height: ROW };
    const [row, rest] = cutLeft(whole, width - GUTTER - UNDO - STAR);
    const [star, undo] = cutLeft(rest, STAR);
    const boxes = { row, star, undo };
    return PARTS.map((part) => ({ id: `${part} ${place}`, place, part, box: boxes[part] }));
  });
}

/** The part of a row that is under a finger. */
const usePressed = create<{ box?: Box }>(() => ({}));

type Props = { squads: Squads; width: number };

/** A row reopens its entry, its star stars it, and its arrow undoes it. All wait for the lift. */
export function LastFive({ squads, width }: Props): ReactElement {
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

  function land({ place, part, box }: RowButton, at: Point): Finger | undefined {
    const entry = selectLastFive(useTables.getState())[place];
    if (!entry) return undefined;
    usePressed.setState({ box });
    return onRelease(
      at,
      () => act(entry.id, part),
      () => usePressed.setState({ box: undefined }),
    );
  }

  return (
    <NewestInView>
      {asksPlan ? (
        <PlanQuestion />
      ) : (
        <Surface scrolls onLand={land} buttons={buttonsIn(width)} testID="last-five">
          <Rows squads={squads} act={act} />
          <Marker boxOf={() => usePressed.getState().box} store={usePressed} />
        </Surface>
      )}
    </NewestInView>
  );
}
