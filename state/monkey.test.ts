import type { Keyed } from "@/rules/core/change";
import { SIDES, type Tables } from "@/rules/core/model";
import { select, selectionOf } from "@/rules/log/selection";
import { selectScore } from "@/rules/match/score";
import { selectScored } from "@/rules/statistics/goals";
import { selectStatistics } from "@/rules/statistics/statistics";
import { countOf } from "@/rules/statistics/tally";
import { answerConfirm, useConfirm } from "@/state/core/confirm";
import { retryUnsaved, useTables, useUnsaved, whenWritten } from "@/state/core/tables";
import { dismissToast, takeToastAction, useToast } from "@/state/core/toast";
import { useRecentChanges } from "@/state/core/undo";
import { createRepository } from "@/storage/repository";
import { commands } from "@/tests/support/commands";
import { Dice } from "@/tests/support/dice";
import { Disk, PLATFORMS } from "@/tests/support/disk";
import { KICKOFF, toStored } from "@/tests/support/matches";
import { countsIn, faultsIn } from "@/tests/support/soundness";
import { wholePhone } from "@/tests/support/wholePhone";
import { openApp } from "./startup";

import "./effects";

const RUNS = Number(process.env.MONKEY_RUNS ?? 12);
const MOVES = 150;
const DISK_ERROR = new Error("I/O error");

function expectFiguresToAgree(tables: Tables) {
  if (tables.matches.length === 0) return;
  const { goals, totals } = countsIn(tables);
  expect(selectScore(tables)).toEqual(goals);
  for (const side of SIDES) {
    const { count, selection } = countOf(selectStatistics(tables, null)[side].team, {
      figure: "events",
    });
    expect([count, select(tables, selectionOf(selection)).length]).toEqual([
      totals[side],
      totals[side],
    ]);
    expect(selectScored(tables).filter((goal) => goal.side === side)).toHaveLength(goals[side]);
  }
}

/**
 * A row that comes back goes to the end of its list, an automatic red may get another id, and a
 * note's draft may not have been on disk.
 */
function inAnyOrder({ bookings, teams, noteDrafts, ...tables }: Tables) {
  const byId = (rows: readonly Keyed[]) => Object.fromEntries(rows.map((row) => [row.id, row]));
  return [
    bookings.filter(({ automatic }) => !automatic),
    byId(teams.map((team) => ({ ...team, savedLineup: new Set(team.savedLineup) }))),
    ...Object.values(tables).map(byId),
  ];
}

/** Quicker than the browser's monkey, since it calls what the screens would and draws nothing. */
async function roam(seed: number, moves: string[]) {
  const dice = new Dice(seed);
  const disk = new Disk(dice.any(PLATFORMS), await toStored(wholePhone()));
  let [now, failing, atRest] = [KICKOFF, false, true];
  jest.spyOn(Date, "now").mockImplementation(() => now);
  jest.spyOn(performance, "now").mockImplementation(() => now - KICKOFF);
  disk.beforeWrite = () => {
    if (failing && dice.chance(0.7)) throw DISK_ERROR;
  };
  const otherErrors: unknown[] = [];
  async function restart() {
    dismissToast();
    useRecentChanges.setState({ changes: [] });
    const repository = createRepository(disk.run());
    const commit: typeof repository.commit = (change) =>
      repository.commit(change).catch((error) => {
        // The app would take a row that fails its schema for one more failed write.
        if (error !== DISK_ERROR) otherErrors.push(error);
        throw error;
      });
    await openApp({ ...repository, commit });
  }

  await restart();
  // Each run dwells on a few commands, so that they meet each other.
  const liking = new Map(
    Object.keys(commands(useTables.getState(), dice)).map((name) => [name, dice.any([0, 1, 1, 8])]),
  );
  liking.set("toast", 20).set("undoEarlier", 15).set("retry", 15);
  for (let move = 0; move < MOVES; move++) {
    now += dice.any([0, 700, 5000, 240_000]);
    if (dice.chance(failing ? 0.3 : 0.05)) moves.push((failing = !failing) ? "fails" : "works");
    const offered = Object.entries(commands(useTables.getState(), dice)).filter(([, run]) => run);
    const [name, run] = dice.weighted(offered, ([each]) => liking.get(each)!);
    moves.push(name);
    const [before, earlierToast] = [useTables.getState(), useToast.getState().toast];
    const wasSaved = useUnsaved.getState().changes.length === 0;
    const done = run && run();
    while (useConfirm.getState().asked) answerConfirm(dice.chance(0.8));
    // A question may also come a moment later.
    const stopAnswering = useConfirm.subscribe(
      ({ asked }) => asked && queueMicrotask(() => answerConfirm(true)),
    );
    if (done instanceof Promise) await done;
    stopAnswering();
    // Otherwise the next command comes while this one is being written.
    const wasAtRest = atRest;
    atRest = dice.chance(0.7);
    if (!atRest) continue;
    if (!failing) await retryUnsaved();
    await whenWritten();
    const shown = useTables.getState();
    expect([...otherErrors, ...faultsIn(shown)]).toEqual([]);
    expectFiguresToAgree(shown);
    const { toast } = useToast.getState();
    const undoes = toast !== earlierToast && /Undo|Restore/.test(toast?.action?.label ?? "");
    if (wasAtRest && wasSaved && !failing && undoes && name !== "toast" && dice.chance(0.4)) {
      moves.push("and back");
      takeToastAction();
      await whenWritten();
      expect(inAnyOrder(useTables.getState())).toEqual(inAnyOrder(before));
      continue;
    }
    if (move < MOVES - 1 && !dice.chance(0.03)) continue;
    const { tables, unreadable, setAside } = await createRepository(disk.copy().run()).open();
    expect([unreadable, setAside]).toEqual([{}, {}]);
    expect(tables).toEqual(shown);
    moves.push("restart");
    await restart();
  }
  await whenWritten();
}

test.each(Array.from({ length: RUNS }, (_, at) => at + 1))(
  "whatever is done, on a disk that fails now and then, the data stays sound and stored (seed %i)",
  async (seed) => {
    const moves: string[] = [];
    await roam(seed, moves).catch((error: Error) => {
      error.message = `After ${moves.slice(-20).join(", ")}:\n${error.message}`;
      throw error;
    });
  },
);
