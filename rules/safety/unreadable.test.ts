import sample from "@/assets/data/sample.json";
import { explain } from "@/i18n";
import { startClock } from "@/rules/clock/clock";
import type { Rule } from "@/rules/core/change";
import { changeMatch } from "@/rules/core/currentMatch";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { changeSettings } from "@/rules/core/settings";
import { replaceMatch } from "@/rules/match/match";
import { loadSample, sampleSchema } from "@/rules/match/sample";
import { creation } from "@/tests/support/matches";
import { adding, wholePhone } from "@/tests/support/wholePhone";
import { checkReadable, type Part } from "./unreadable";

const phone = wholePhone();
const press = phone.actionTypes.at(-1)!;

const RULES = {
  tag: adding({ ...phone.events[0]!, id: 99 }),
  book: adding({ ...phone.bookings[0]!, id: 99 }),
  "start the clock": (tables) => startClock(tables, 0),
  "change language": (tables) => changeSettings(tables, { locale: "it" }),
  "rename an action": () => ({ actionTypes: { put: [{ ...press, name: "Press" }] } }),
  "delete an action": () => ({ actionTypes: { remove: [press.id] } }),
  "delete an adjective": () => ({ actionTypes: { put: [{ ...press, adjectives: [] }] } }),
  "delete a player": () => ({ players: { remove: [phone.players[0]!.id] } }),
  "delete a team": () => ({ teams: { remove: [phone.teams[0]!.id] } }),
  "change a side": (tables) => changeMatch(tables, { awayTeamId: "another" }),
  "create a match": (tables) => replaceMatch(tables, phone.matches[0]!, [], creation()),
  "load the sample": (tables) => loadSample(tables, sampleSchema.parse(sample), creation()),
} satisfies Record<string, Rule>;

function attempt(name: keyof typeof RULES, part: Part) {
  const tables = { ...phone, [part]: [] };
  return outcomeOf(() => checkReadable(tables, RULES[name](tables), [part]));
}

test.each<[keyof typeof RULES, Part]>([
  ["tag", "events"],
  ["book", "substitutions"],
  ["delete an action", "events"],
  ["delete an action", "gridCells"],
  ["delete an adjective", "events"],
  ["delete a player", "events"],
  ["delete a team", "matches"],
  ["change a side", "events"],
  ["create a match", "events"],
  ["create a match", "players"],
  ["create a match", "videos"],
  ["load the sample", "teams"],
  ["change language", "journal"],
])("it refuses to %s while %s cannot be read", (name, part) => {
  expect(attempt(name, part)).toMatchObject({ key: "safety.locked", values: { part } });
});

test.each<[keyof typeof RULES, Part]>([
  ["tag", "notes"],
  ["tag", "settings"],
  ["book", "events"],
  ["start the clock", "events"],
  ["rename an action", "events"],
  ["create a match", "patterns"],
  ["change language", "teams"],
])("it is free to %s while %s cannot be read", (name, part) => {
  expect(attempt(name, part)).not.toBeInstanceOf(Refusal);
});

test("the refusal names the data", () => {
  expect(explain(attempt("tag", "events") as Refusal)).toContain("cannot be read: Events.");
});
