import { findRow } from "@/rules/core/change";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { startupChange } from "@/rules/safety/startup";
import { shownNames } from "@/state/library/shownNames";
import { freshInstall } from "@/tests/support/matches";
import { migrate } from "./migrate";

const preset = (id: string) => findRow(PRESET_ACTIONS, id)!;

test.each([
  ["as installed", { kind: "pass" }, "cross"],
  ["renamed", { kind: "pass", name: "Ball in" }, "pass"],
  ["given another kind", { kind: "duel" }, "duel"],
  ["given no kind", { kind: null }, null],
])("a cross of format 2 that is %s has the right kind", (_, stored, kind) => {
  expect(migrate("actionTypes", { ...preset("cross"), ...stored }, 2)).toMatchObject({ kind });
});

test.each([
  ["as installed", { outcome: "failure" }, null],
  ["renamed", { outcome: "failure", name: "wide" }, "failure"],
  ["marked on target", { outcome: "success" }, "success"],
])("a blocked shot of format 2 that is %s has the right mark", (_, stored, outcome) => {
  const shot = { ...preset("shot"), adjectives: [{ key: "blocked", name: null, ...stored }] };
  expect(migrate("actionTypes", shot, 2)).toMatchObject({ adjectives: [{ outcome }] });
});

test("Follow records receptions in place of accurate passes, and keeps any other choice", () => {
  const following = (actionTypeId: string, adjective: string) => ({
    id: "settings",
    followed: { actionTypeId, adjective, skipsLocation: false },
  });
  expect(migrate("settings", following("pass", "accurate"), 2)).toEqual({ id: "settings" });
  expect(migrate("settings", following("tackle", "won"), 2)).toEqual(following("tackle", "won"));
});

test("the user's own Goal keeps its name beside the built-in one", () => {
  const own = { ...preset("touch"), id: "own", name: "goal", preset: false };
  const { actionTypes } = startupChange({ ...freshInstall(), actionTypes: [own] }, shownNames);
  expect(actionTypes!.put!.map(shownNames.action)).toEqual(["Reception", "Goal (2)"]);
});
