import { changeMatch } from "@/rules/core/currentMatch";
import { changeSettings, defaultFields, selectSettings } from "@/rules/core/settings";
import { after, emptyMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { applyPlan, isBeforeKickoff, selectPlan } from "./plan";

const match = emptyMatch();
const { id: playerId, teamId } = member(match, "away", 10);
const customised = after(match, (tables) =>
  changeSettings(tables, {
    ...defaultFields({ teamId, playerId: null }),
    activeGridId: "oneTap",
    following: true,
    followBoard: "home",
    followed: { actionTypeId: "tackle", adjective: null, skipsLocation: false },
    locale: "it",
  }),
);

test.each([
  ["moments", "essentials", false, undefined, null],
  ["possession", "essentials", true, "teams", null],
  ["home", "full", true, "home", null],
  ["away", "full", true, "away", null],
  ["both", "full", true, undefined, null],
  ["player", "full", false, undefined, playerId],
] as const)(
  "%s sets the grid, Follow and the default, and nothing else",
  (plan, activeGridId, following, followBoard, defaultPlayerId) => {
    const player = defaultPlayerId ? { teamId, playerId } : null;
    const planned = after(customised, (tables) => applyPlan(tables, plan, player));
    const set = { activeGridId, following, followBoard, defaultPlayerId, defaultTeamId: null };
    expect(planned).toEqual({
      ...customised,
      settings: [{ ...selectSettings(customised), ...set, followed: undefined }],
    });
    expect(selectPlan(planned)).toBe(plan);
  },
);

test("settings of the analyst's own are no answer", () => {
  expect(selectPlan(customised)).toBeUndefined();
});

test("a deleted preset grid leaves the active one", () => {
  const planned = after(
    customised,
    () => ({ grids: { remove: ["full"] } }),
    (tables) => applyPlan(tables, "both"),
  );
  expect(selectSettings(planned)).toMatchObject({ activeGridId: "oneTap", following: true });
});

test("the clock's start and a first entry are both a kickoff", () => {
  const started = after(match, (tables) => changeMatch(tables, { status: "live" }));
  expect([match, started, tagged(match, {})].map(isBeforeKickoff)).toEqual([true, false, false]);
});
