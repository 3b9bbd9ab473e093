import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { Layer } from "@/component/touch/Layer";
import type { Tables } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { lineupAt } from "@/rules/match/lineup";
import { findMember, type Squads } from "@/rules/match/squads";
import { isFollowing, selectBoard } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { purposeOf } from "@/state/tagging/picker";
import {
  eventOfStep,
  halfEntryOfStep,
  isPassing,
  useSheet,
  type Step,
} from "@/state/tagging/sheet";
import { useShownLineup, useTurned } from "@/state/tagging/shownLineup";
import { colors } from "@/theme/tokens";
import { Grass, Veil } from "./Grass";
import { ShirtBoard } from "./ShirtBoard";
import { SquadTab } from "./SquadTab";

function chosenIn(tables: Tables, step: Step): string | null {
  if (step.kind === "move") return step.from ?? null;
  if (step.kind === "default") return selectSettings(tables).defaultPlayerId;
  return step.kind === "player" ? (eventOfStep(tables, step)?.playerId ?? null) : null;
}

/** `covered` is how much of its foot lies under the keyboard. */
type Props = { squads: Squads; layout: SheetLayout; covered: number };

/** The picker, for events, Follow, substitutions, bookings and the default alike. */
export function Picker({ squads, layout, covered }: Props): ReactElement {
  const { step, tab, listing } = useSheet();
  const { showsBoth, shirts } = layout;
  const following = useTables(isFollowing);
  const purpose = purposeOf(step, following && !listing, showsBoth);
  // Follow keeps its board for a question that it asks in passing, and while it is out of sight.
  const inFollow = following && (purpose === "follow" || purpose === null || isPassing(step));
  const board = useTables(selectBoard);
  const now = useShownLineup();
  // An entry is asked about as things stood at its own time.
  const {
    lineup = now,
    period,
    chosenId,
    leaving,
  } = useTables(
    useShallow((tables) => {
      const half = halfEntryOfStep(tables, step);
      const moment = half ?? (purpose === "player" ? eventOfStep(tables, step) : undefined);
      const at = half ? { period: half.period, clockMs: half.clockMs } : moment;
      return {
        lineup: at && lineupAt(tables, at),
        period: at?.period,
        chosenId: chosenIn(tables, step),
        leaving: half?.playerId ?? null,
      };
    }),
  );
  const turned = useTurned(period);
  const listed = purpose === "enters" ? findMember(squads, leaving)?.side : purpose && tab;
  return (
    <>
      <Layer shown={(showsBoth || purpose !== null) && !listed} box={shirts} keepsFingers>
        <Grass lined={showsBoth ? undefined : shirts} />
        <ShirtBoard
          squads={squads}
          lineup={lineup}
          turned={turned}
          // Resting and asking, the shirts are the same: only what is above and around them differs.
          purpose={purpose === null || purpose === "follow" ? "player" : purpose}
          board={inFollow ? board : "both"}
          chosenId={chosenId}
          rings={inFollow}
          layout={layout}
        />
        {inFollow && !showsBoth && <Veil squads={squads} turned={turned} size={shirts} />}
        {showsBoth && (
          <View
            style={[
              styles.frame,
              purpose === "follow" ? styles.resting : purpose ? styles.asking : styles.idle,
            ]}
          />
        )}
      </Layer>
      {listed && (
        <View style={[styles.list, shirts, { height: shirts.height - covered }]}>
          <SquadTab
            key={listed}
            squads={squads}
            lineup={lineup}
            side={listed}
            benchOnly={purpose === "enters"}
            swaps={purpose === "player" || purpose === "follow"}
          />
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
