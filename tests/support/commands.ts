import { randomId } from "@/device/ids";
import { guessMend } from "@/rules/clock/guess";
import { giveStartTimes } from "@/rules/clock/startTimes";
import { selectEntries } from "@/rules/core/entries";
import { PERIODS, SIDES, type Entry, type Tables } from "@/rules/core/model";
import { halvesOf, MINUTE } from "@/rules/core/time";
import { placesOf, UNBOUND } from "@/rules/library/cellEdits";
import { changedPresets } from "@/rules/library/changedPresets";
import { offeredAdjectives, selectActiveButtons, type GridButton } from "@/rules/library/library";
import { actionDraftOf } from "@/rules/library/libraryEdits";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { SHAPES } from "@/rules/teams/shapes";
import * as clock from "@/state/clock/clock";
import { changeClock, settingTo } from "@/state/clock/clockChanges";
import { deleteKick, recordKick } from "@/state/clock/shootout";
import { retryUnsaved } from "@/state/core/tables";
import { takeToastAction, useToast } from "@/state/core/toast";
import { undo, useRecentChanges } from "@/state/core/undo";
import * as grids from "@/state/library/grids";
import * as library from "@/state/library/library";
import { shownNames } from "@/state/library/shownNames";
import { saveCorrection, startCorrection } from "@/state/log/corrections";
import { openSample, tagSampleAgain } from "@/state/match/match";
import * as setup from "@/state/match/matchSetup";
import { discardUnsaved } from "@/state/safety/unsaved";
import { resetApp } from "@/state/settings/settings";
import { deleteEntry, setDefault } from "@/state/tagging/entries";
import * as follow from "@/state/tagging/follow";
import { addGoal } from "@/state/tagging/goals";
import * as notes from "@/state/tagging/notes";
import { addAndPick, pick } from "@/state/tagging/picker";
import { catchUp } from "@/state/tagging/questions";
import { showCard, startQuickEntry } from "@/state/tagging/quickEntries";
import { currentStep, eventOfStep } from "@/state/tagging/sheet";
import { starMoment, toggleStar } from "@/state/tagging/stars";
import { answerSwap, swapPitchEnds } from "@/state/tagging/swapEnds";
import { answerAdjective, answerLocation, discardEvent, tag } from "@/state/tagging/tagging";
import * as teams from "@/state/teams/teams";
import { saveSheet, saveTeamWithSheet } from "@/state/teams/teamSheet";
import { seekTo } from "@/state/video/playback";
import { tagFromVideo } from "@/state/video/videoClock";
import { clearKickoff, saveSync } from "@/state/video/videoSync";
import type { Dice } from "./dice";
import { CLUBS } from "./league";
import { TYPED } from "./typedTexts";

/** What the screens could ask of `state/`. One that they do not offer just now is falsy. */
type Commands = Record<string, (() => unknown) | false | null | undefined>;

/** Few shirts, so that the same players keep coming up. */
const SHIRTS = [10, 13, 15, 18, 30];

function tagFrame(atMs: number, button: GridButton) {
  const stop = tagFromVideo();
  seekTo(atMs);
  tag(button);
  stop();
}

const anySheet = (dice: Dice) => ({
  sheet: dice.any(TYPED.sheets),
  choices: [],
  setsLineup: dice.any([null, true, false]),
});

function inMatch(tables: Tables, squads: Squads | null, dice: Dice): Commands {
  const { team, members, side } = squads?.[dice.chance(0.8) ? "home" : "away"] ?? {};
  const few = members?.filter(({ number }) => SHIRTS.includes(number)) ?? [];
  const [one, other] = [dice.any(few), dice.any(few)];
  const credit = { teamId: team?.id ?? "", playerId: one?.id ?? null };
  const button = dice.any(selectActiveButtons(tables));
  const entry = dice.any(
    selectEntries(tables).filter(({ kind }) => kind !== "event" || dice.chance(0.2)),
  );
  const asked = eventOfStep(tables, currentStep());
  const action = tables.actionTypes.find(({ id }) => id === asked?.actionTypeId);
  const variant = action && dice.any(offeredAdjectives(action));
  const time = {
    period: dice.any([1, 2] as const),
    clockMs: dice.any([0, 1, 10, 44, 50]) * MINUTE,
  };
  const frame = dice.any([1, 2, 30, 61, 62, 90]) * MINUTE;
  const card = dice.any(["yellow", "yellow", "red"] as const);
  const sheet = anySheet(dice);
  const correct = (entryId: number | undefined, fields: object) => {
    const correction = startCorrection({ entryId })!;
    return saveCorrection({ entry: { ...correction.origin, ...fields } as Entry }, correction);
  };
  const offered: Commands = {
    tag: button && (() => tag(button)?.(dice.any([null, "success", "failure"] as const))),
    adjective: variant && (() => answerAdjective(variant.key)),
    pick: () => pick(credit),
    newShirt: () => addAndPick(side!, 30),
    place: () => answerLocation({ x: dice.within(0, 1), y: 0.2 }, asked?.id ?? 0),
    discard: discardEvent,
    swapEnds: () => [swapPitchEnds(), answerSwap(dice.chance(0.5))],
    catchUp,
    book: () => [startQuickEntry("booking"), pick(credit), dice.chance(0.8) && showCard(card)],
    substitute:
      other &&
      (() => [
        startQuickEntry("substitution"),
        pick(credit),
        pick({ ...credit, playerId: other.id }),
      ]),
    follow: follow.toggleFollow,
    fail: follow.failLastEntry,
    undo: follow.undoLastEntry,
    setDefault: () => setDefault(credit),
    startNote: () => [notes.startNote(), notes.changeNote({ text: "Deep", playerId: one?.id })],
    saveNote: notes.selectNoteDraft(tables) && (() => notes.saveNote()),
    discardNote: notes.discardNote,
    deleteEntry: entry && (() => deleteEntry(entry)),
    retime: entry && (() => correct(entry.id, time)),
    rebook:
      one && entry?.kind === "booking" && (() => correct(entry.id, { playerId: one.id, card })),
    missedCard:
      one &&
      (() =>
        correct(undefined, { kind: "booking", ...time, playerId: one.id, card, automatic: false })),
    clock: clock.toggleClock,
    period: () => clock.switchPeriod(dice.any(PERIODS)),
    finish: clock.finishMatch,
    setClock: () =>
      changeClock(
        settingTo(() => time.clockMs, dice.chance(0.7)),
        "set",
      ),
    startTimes: () =>
      changeClock((now, at) => {
        const given = { starts: { [time.period]: at - time.clockMs } };
        return giveStartTimes(now, guessMend(now, at) ?? given, at);
      }, "set"),
    goal: () => addGoal(team!),
    starMoment,
    star: entry && (() => toggleStar(entry.id)),
    board: () => follow.chooseBoard(dice.any(["both", "home", "teams"] as const)),
    kick: () => recordKick({ side: side!, playerId: credit.playerId }, true),
    deleteKick: tables.kicks[0] && (() => deleteKick(dice.any(tables.kicks))),
    status: one && (() => setup.stepStatus(one, () => undefined)),
    shape: () => setup.lineUpAs(side!, dice.any(Object.values(SHAPES).flat())),
    exchange: one !== other && one && other && (() => setup.exchangeShirts(one, other)),
    keepFormations: () =>
      setup.keepFormations({ home: { keep: true, name: "A" }, away: { keep: false, name: "" } }),
    format: () =>
      setup.saveMatchDetails({
        ...tables.matches[0]!,
        periodLengthMin: 12,
        playedIn: dice.any(["halves", "quarters"] as const),
      }),
    lineupSheet: () => saveSheet({ teamId: team!.id, teamName: team!.name, into: "lineup" }, sheet),
    sync:
      tables.videos[0] &&
      (() =>
        saveSync({ period: time.period, fileId: 1, atMs: frame, clockMs: dice.any([0, MINUTE]) })),
    clearKickoff: tables.videos[0] && (() => clearKickoff(time.period)),
    tagVideo: tables.videos[0] && button && (() => tagFrame(frame, button)),
    retag: dice.chance(0.3) && tagSampleAgain,
  };
  return squads ? offered : Object.fromEntries(Object.keys(offered).map((name) => [name, false]));
}

function outsideMatch(tables: Tables, dice: Dice): Commands {
  const [team, rival] = SIDES.map(() => dice.any(tables.teams));
  const player = dice.any(tables.players.filter(({ number }) => SHIRTS.includes(number)));
  const action = dice.any(
    tables.actionTypes.filter(({ id, preset }) => !preset || /^(pass|shot|cross)$/.test(id)),
  );
  const adjective = (action && dice.any(offeredAdjectives(action))?.key) ?? null;
  const grid = dice.any(tables.grids);
  const [place, to] = [dice.any(placesOf(grid)), dice.any(placesOf(grid))];
  const earlier = dice.any(useRecentChanges.getState().changes.slice(0, 6));
  const name = dice.any(["Shot", "Pass", "Mine", "Full"]);
  const draft = action && actionDraftOf(action, shownNames);
  const fixture = team &&
    rival && {
      homeTeamId: team.id,
      awayTeamId: rival.id,
      date: "2026-10-10",
      competition: "",
      ...halvesOf(45),
    };
  return {
    toast: useToast.getState().toast?.action && takeToastAction,
    undoEarlier: earlier && (() => undo(earlier)),
    retry: retryUnsaved,
    discardUnsaved: dice.chance(0.3) && discardUnsaved,
    sample: (!tables.matches[0] || dice.chance(0.2)) && openSample,
    newMatch: dice.chance(0.3) && fixture && (() => setup.saveNewMatch(fixture)),
    reset: dice.chance(0.1) && (() => resetApp(dice.chance(0.5))),
    importClub: () => teams.importClub(dice.any(CLUBS.slice(0, 2))),
    deleteTeam: team && (() => teams.deleteTeam(team)),
    teamSheet:
      team &&
      (() =>
        saveTeamWithSheet(team.id, {
          name: team.name,
          code: team.code,
          color: team.color,
          ...anySheet(dice),
        })),
    addShirts: team && (() => teams.addShirts(team.id)),
    deletePlayer: player && (() => teams.deletePlayer(player)),
    renumber: player && (() => teams.savePlayer({ ...player, number: dice.any(SHIRTS) })),
    addPlayer:
      player && (() => teams.savePlayer({ ...player, id: randomId(), number: dice.any(SHIRTS) })),
    renameAction: draft && (() => library.saveAction(action.id, { ...draft, name })),
    dropAdjective:
      draft &&
      (() => library.saveAction(action.id, { ...draft, adjectives: draft.adjectives.slice(1) })),
    hideAction: action && (() => library.toggleHidden(action)),
    deleteAction: action && (() => library.deleteAction(action)),
    restorePresets: () =>
      library.offerRestoringPresets(dice.any([undefined, ...changedPresets(tables, shownNames)])),
    chooseFollowed: action && (() => follow.chooseFollowed({ actionTypeId: action.id, adjective })),
    resize: () => grids.changeShape(grid.id, { rows: dice.any([1, 2, 4]), cols: dice.any([2, 7]) }),
    copyGrid: () => grids.duplicateGrid(grid.id),
    renameGrid: () => grids.saveGridName(grid.id, { name }),
    deleteGrid: () => grids.deleteGrid(grid),
    button:
      action &&
      (() =>
        grids.saveButton(grid.id, place, {
          ...UNBOUND,
          boundPlayerId: player?.id ?? null,
          actionTypeId: action.id,
          adjective,
          skipsLocation: false,
        })),
    moveButton: place !== to && (() => grids.moveButton(grid.id, place, to)),
    clearButton: () => grids.removeButton(grid.id, place),
  };
}

export function commands(tables: Tables, dice: Dice): Commands {
  return { ...inMatch(tables, selectSquads(tables), dice), ...outsideMatch(tables, dice) };
}
