import { emptyMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { missingFrom, selectUnfinished } from "./unfinished";

const match = emptyMatch();
const blocked = { side: "home", adjective: "blocked" } as const;

test.each([
  ["an event with no team", { actionTypeId: "foul" }, "player"],
  ["a shot with no adjective", { side: "home" }, "adjective"],
  ["a penalty with no adjective", { side: "home", actionTypeId: "penalty" }, "adjective"],
  ["a shot in Follow with no place", { ...blocked, awaitsPlace: true }, "location"],
  ["that shot once placed", { ...blocked, awaitsPlace: true, x: 0.9, y: 0.5 }, undefined],
  ["a shot whose place was skipped", blocked, undefined],
  ["a pass with no adjective", { side: "home", actionTypeId: "pass" }, undefined],
  ["a goal from the score", { side: "home", actionTypeId: "goal" }, undefined],
] as const)("%s", (_name, tag, missing) => {
  const tables = tagged(match, tag);
  expect(missingFrom(tables.events[0]!, tables.actionTypes)).toBe(missing);
  expect(selectUnfinished(tables)).toHaveLength(missing ? 1 : 0);
});
