import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StepLayer } from "@/component/tagging/StepLayer";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Side, Tables } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import type { Moment } from "@/rules/core/time";
import { lineupAt } from "@/rules/match/lineup";
import { findMember, selectSquads, type Squads } from "@/rules/match/squads";
import { isFollowing, selectBoard } from "@/rules/tagging/follow";
import { shownMoment } from "@/state/clock/clock";
import { purposeOf, type Purpose } from "@/state/tagging/picker";
import {
  eventOfStep,
  halfEntryOfStep,
  isPassing,
  type Sheet,
  type Step,
} from "@/state/tagging/sheet";
import { isTurned } from "@/state/tagging/shownLineup";
import { useAtOnce } from "@/state/tagging/watch";
import { colors } from "@/theme/tokens";
import { Grass, Veil } from "./Grass";
import { ShirtBoard } from "./ShirtBoard";
import { SquadTab } from "./SquadTab";

function chosenIn(tables: Tables, step: Step): string | null {
  if (step.kind === "move") return step.from ?? null;
  if (step.kind === "default") return selectSettings(tables).defaultPlayerId;
  return step.kind === "player" ? (eventOfStep(tables, step)?.playerId ?? null) : null;
}

/** An entry is asked about as things stood at its own time. */
function momentOf(tables: Tables, step: Step, purpose: Purpose | null): Moment {
  const half = halfEntryOfStep(tables, step);
  if (half) return { period: half.period, clockMs: half.clockMs };
  return (purpose === "player" && eventOfStep(tables, step)) || shownMoment();
}

type Asking = { purpose: Purpose | null; listed: Side | null | undefined };

/** What the picker asks now, and the team whose squad is listed in place of the shirts. */
function asking(tables: Tables, { step, tab, listing }: Sheet, showsBoth: boolean): Asking {
  const purpose = purposeOf(step, isFollowing(tables) && !listing, showsBoth);
  const [squads, leaving] = [selectSquads(tables), halfEntryOfStep(tables, step)?.playerId ?? null];
  const listed =
    purpose === "enters" ? squads && findMember(squads, leaving)?.side : purpose && tab;
  return { purpose, listed };
}

type Props = { squads: Squads; layout: SheetLayout };

/** The steps of a usual event change nothing here, and so draw nothing. */
function Shirts({ squads, layout }: Props): ReactElement {
  const { showsBoth, shirts } = layout;
  const scene = useAtOnce((tables, sheet) => {
    const [{ step }, { purpose }] = [sheet, asking(tables, sheet, showsBoth)];
    const rests = purpose === "follow" || purpose === null;
    // Follow keeps its board for a question that it asks in passing, and while it is out of sight.
    const inFollow = isFollowing(tables) && (rests || isPassing(step));
    const at = momentOf(tables, step, purpose);
    return {
      lineup: lineupAt(tables, at),
      turned: isTurned(tables, at.period),
      purpose: rests ? "player" : purpose,
      board: inFollow ? selectBoard(tables) : "both",
      chosenId: chosenIn(tables, step),
      rings: inFollow,
    } as const;
  });
  return (
    <>
      <Grass lined={showsBoth ? undefined : shirts} />
      <ShirtBoard squads={squads} layout={layout} {...scene} />
      {scene.rings && !showsBoth && <Veil squads={squads} turned={scene.turned} size={shirts} />}
    </>
  );
}

/** A tablet always shows the shirts, and this says whether they take a touch. */
function Frame(): ReactElement {
  const purpose = useAtOnce((tables, sheet) => asking(tables, sheet, true).purpose);
  const look = purpose === "follow" ? styles.resting : purpose ? styles.asking : styles.idle;
  return <View style={[styles.frame, look]} />;
}

/**
 * The picker, for events, Follow, substitutions, bookings and the default alike. `covered` is how
 * much of its foot lies under the keyboard.
 */
export function Picker({ covered, ...props }: Props & { covered: number }): ReactElement {
  const { showsBoth, shirts } = props.layout;
  const list = useAtOnce((tables, sheet) => {
    const { purpose, listed } = asking(tables, sheet, showsBoth);
    return (
      listed && {
        side: listed,
        purpose,
        lineup: lineupAt(tables, momentOf(tables, sheet.step, purpose)),
      }
    );
  });
  function showsShirts(tables: Tables, sheet: Sheet): boolean {
    const { purpose, listed } = asking(tables, sheet, showsBoth);
    return (showsBoth || purpose !== null) && !listed;
  }
  return (
    <>
      <StepLayer when={showsShirts} box={shirts} keepsFingers>
        <Shirts {...props} />
        {showsBoth && <Frame />}
      </StepLayer>
      {list && (
        <View style={[styles.list, shirts, { height: shirts.height - covered }]}>
          <SquadTab key={list.side} squads={props.squads} {...list} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, pointerEvents: "none" },
  resting: { borderWidth: 3, borderColor: colors.sky },
  asking: { borderWidth: 3, borderColor: colors.amber },
  idle: { backgroundColor: colors.white, opacity: 0.4 },
  list: { position: "absolute", backgroundColor: colors.white },
});
