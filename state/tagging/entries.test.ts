import type { Booking, Tables } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { MINUTE } from "@/rules/core/time";
import { restartMatch } from "@/rules/match/match";
import { changeClock, settingTo } from "@/state/clock/clockChanges";
import { perform, useTables, whenWritten } from "@/state/core/tables";
import { takeToastAction, useToast } from "@/state/core/toast";
import { saveCorrection, startCorrection } from "@/state/log/corrections";
import { openApp } from "@/state/startup";
import { deletePlayer } from "@/state/teams/teams";
import { createRepository } from "@/storage/repository";
import { mockTimeAt } from "@/tests/support/clock";
import { Disk } from "@/tests/support/disk";
import { creation, emptyMatch, KICKOFF, member, toStored } from "@/tests/support/matches";
import { faultsIn } from "@/tests/support/soundness";
import { deleteEntry, setDefault } from "./entries";
import { changeNote, startNote } from "./notes";
import { pick } from "./picker";
import { showCard, startQuickEntry } from "./quickEntries";

import "@/state/effects";

const match = emptyMatch();
const now = (): Tables => useTables.getState();
const shirt = (number: number) => member(match, "home", number);
const credit = (number: number) => ({ teamId: shirt(number).teamId, playerId: shirt(number).id });
const cards = () => now().bookings.map(({ card }) => card);

function book(number: number) {
  startQuickEntry("booking");
  pick(credit(number));
  showCard("yellow");
}

function substitute(leaving: number, entering: number) {
  startQuickEntry("substitution");
  pick(credit(leaving));
  pick(credit(entering));
}

beforeEach(async () => {
  mockTimeAt(KICKOFF);
  const disk = new Disk("android", await toStored(match));
  await openApp(createRepository(disk.run()));
});

afterEach(async () => {
  await whenWritten();
  expect(faultsIn(now())).toEqual([]);
});

test("undoing a missed yellow takes away the red that a later one has led to", async () => {
  const fields = { kind: "booking", playerId: shirt(10).id, card: "yellow", automatic: false };
  const missed = startCorrection({})!;
  await saveCorrection({ entry: { ...missed.origin, ...fields } as Booking }, missed);
  book(10);
  expect(cards()).toEqual(["yellow", "yellow", "red"]);
  takeToastAction();
  expect(cards()).toEqual(["yellow"]);
});

test("undoing a shift of the clock takes back a card that was finished in between", () => {
  changeClock(
    settingTo(() => 10 * MINUTE, false),
    "set",
  );
  startQuickEntry("booking");
  pick(credit(10));
  mockTimeAt(KICKOFF + 500);
  changeClock(
    settingTo(() => 12 * MINUTE, true),
    "set",
  );
  showCard("yellow");
  takeToastAction();
  expect(now().bookings).toMatchObject([{ clockMs: 10 * MINUTE }]);
});

test("a deleted player leaves the drafts that name him, and Restore puts him back", async () => {
  startNote();
  changeNote({ text: "Warming up", playerId: shirt(18).id });
  startQuickEntry("booking");
  pick(credit(18));
  await whenWritten();
  const named = () => [...now().noteDrafts, ...now().halfEntries].map(({ playerId }) => playerId);
  await deletePlayer(shirt(18));
  expect(named()).toEqual([undefined, null]);
  takeToastAction();
  expect(named()).toEqual([shirt(18).id, shirt(18).id]);
});

describe("the default's heir", () => {
  beforeEach(() => {
    setDefault(credit(9));
    substitute(9, 18);
    useToast.getState().toast!.action!.run();
    expect(selectSettings(now()).defaultHeirs).toHaveLength(1);
  });

  test("does not outlast the match", () => {
    const next = creation();
    perform((tables) => restartMatch(tables, next));
    expect(selectSettings(now()).defaultPlayerId).toBe(shirt(9).id);
    expect(selectSettings(now()).defaultHeirs).toBeUndefined();
  });

  test("does not outlast the player", async () => {
    deleteEntry(now().substitutions[0]!);
    await deletePlayer(shirt(18));
    expect(selectSettings(now()).defaultHeirs).toEqual([]);
  });
});
