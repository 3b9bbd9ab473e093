import { i18n } from "@/i18n";
import { findRow } from "@/rules/core/change";
import type { Adjective, Tables } from "@/rules/core/model";
import { freeName } from "@/rules/core/naming";
import { selectScore } from "@/rules/match/score";
import { selectPlay } from "@/rules/tagging/play";
import { shownNames as names } from "@/state/library/shownNames";
import { withReceptions } from "@/tests/libraryMatch";
import { after, freshInstall, sampleMatch } from "@/tests/support/matches";
import { adjectiveFor, buttonsOf } from "./library";
import {
  actionDraftOf,
  actionForm,
  blankDraft,
  putAction,
  putCategory,
  removeAction,
  selectActionsByCategory,
  setActionHidden,
  shiftAction,
  type ActionDraft,
} from "./libraryEdits";
import { GOAL, RECEPTION } from "./presets";

const action = (tables: Tables, id: string) => findRow(tables.actionTypes, id)!;

/** Opens an action's form, changes it, and saves. */
function edit(tables: Tables, id: string, change: (draft: ActionDraft) => unknown) {
  const known = findRow(tables.actionTypes, id);
  const draft = known ? actionDraftOf(known, names) : blankDraft("attack");
  change(draft);
  return after(tables, (now) => putAction(now, id, actionForm.parse(draft), names));
}
const rename = (tables: Tables, id: string, name: string) =>
  edit(tables, id, (draft) => (draft.name = name));
type Marks = Pick<Adjective, "outcome" | "goal">;
const NO_MARKS: Marks = { outcome: null, goal: null };
const SCORES: Marks = { outcome: "success", goal: "for" };
const addAdjective = (tables: Tables, id: string, name: string, marks = NO_MARKS) =>
  edit(tables, id, (draft) => draft.adjectives.push({ key: "own", name, ...marks }));
const dropFirstAdjective = (tables: Tables, id: string) =>
  edit(tables, id, (draft) => draft.adjectives.shift());

afterEach(() => i18n.changeLanguage("en"));

describe("names", () => {
  test.each(["en", "es", "it"])("saving presets unchanged in %s changes nothing", async (code) => {
    await i18n.changeLanguage(code);
    const tables = freshInstall();
    const saved = tables.actionTypes.reduce((now, { id }) => edit(now, id, () => null), tables);
    expect(saved).toEqual(tables);
  });

  test("a preset given its own name back follows the language again", () => {
    const renamed = rename(freshInstall(), "shot", "Attempt");
    expect(action(renamed, "shot").name).toBe("Attempt");
    expect(action(rename(renamed, "shot", " Shot "), "shot").name).toBeNull();
    expect(action(rename(renamed, "shot", "SHOT"), "shot").name).toBe("SHOT");
  });

  test("a recoloured category keeps following the language", () => {
    const draft = { name: "Attack", color: "#000000" };
    const [category] = putCategory(freshInstall(), "attack", draft, names).categories!.put!;
    expect(category).toMatchObject({ name: null, color: "#000000" });
  });

  test("a taken name is refused whatever its case, spacing or way of writing accents", () => {
    const tables = rename(freshInstall(), "own", "Caño");
    expect(() => rename(tables, "pass", " CAN\u0303O ")).toThrow("actionTaken");
    const hidden = after(tables, (now) => setActionHidden(now, "own", true));
    expect(() => rename(hidden, "pass", "caño")).toThrow("actionHidden");
  });

  test("names that only a change of language made alike block no other edit", async () => {
    const tables = rename(freshInstall(), "own", "Tiro");
    await i18n.changeLanguage("es");
    const edited = edit(tables, "own", (draft) => (draft.kind = "shot"));
    expect(action(edited, "own")).toMatchObject({ name: "Tiro", kind: "shot" });
  });

  test("a numbered name stays within the limit and splits no emoji", () => {
    const long = "🥅".repeat(20);
    expect(freeName(long, [long])).toBe(`${"🥅".repeat(18)} (2)`);
    expect(freeName("Full (2)", ["Full", "full (2)"])).toBe("Full (3)");
  });
});

describe("adjectives", () => {
  test("one that nothing uses is removed", () => {
    expect(action(dropFirstAdjective(freshInstall(), "cross"), "cross").adjectives).toHaveLength(1);
  });

  test("buttons ask for a removed one, and fix it again once it is added again", () => {
    const variant = (tables: Tables) =>
      buttonsOf([findRow(tables.gridCells, "oneTap:1:1")!], tables)[0]!.variant;
    const removed = dropFirstAdjective(freshInstall(), "shot");
    expect(variant(removed)).toBeUndefined();
    expect(variant(addAdjective(removed, "shot", "goal", SCORES))).toMatchObject(SCORES);
  });

  test.each<Marks>([NO_MARKS, { outcome: "failure", goal: "against" }])(
    "one that is added again has the form's marks: %j",
    (marks) => {
      const tables = addAdjective(
        dropFirstAdjective(freshInstall(), "shot"),
        "shot",
        "goal",
        marks,
      );
      expect(action(tables, "shot").adjectives.at(-1)).toMatchObject({ key: "goal", ...marks });
    },
  );

  test("a flick answers with the first that has its mark, and never scores", () => {
    const shot = action(freshInstall(), "shot");
    expect(adjectiveFor(shot, "success")?.key).toBe("onTarget");
    expect(adjectiveFor(shot, "failure")?.key).toBe("offTarget");
    expect(adjectiveFor({ ...shot, goal: "for" }, "success")).toBeUndefined();
  });

  test("one in use is hidden, still scores, and returns when added again", () => {
    const hidden = dropFirstAdjective(sampleMatch(), "shot");
    const goal = { key: "goal", name: null, outcome: "success", goal: "for" };
    expect(action(hidden, "shot").adjectives.at(-1)).toEqual({ ...goal, hidden: true });
    expect(selectScore(hidden)).toEqual({ home: 4, away: 2 });
    const back = action(addAdjective(hidden, "shot", " GOAL", SCORES), "shot").adjectives;
    expect(back.slice(4)).toEqual([{ ...goal, hidden: false }]);
  });

  test("a removed preset that is added again is the preset", () => {
    const removed = dropFirstAdjective(freshInstall(), "penalty");
    expect(
      action(addAdjective(removed, "penalty", "goal", SCORES), "penalty").adjectives,
    ).toContainEqual(action(freshInstall(), "penalty").adjectives[0]);
  });

  test("another cannot be renamed to a hidden one, which would merge two counts", () => {
    const hidden = dropFirstAdjective(sampleMatch(), "shot");
    const merge = () => edit(hidden, "shot", (draft) => (draft.adjectives[0]!.name = "Goal"));
    expect(merge).toThrow("adjectiveHidden");
  });

  test("two can exchange names in one save", () => {
    const tables = edit(freshInstall(), "tackle", ({ adjectives: [won, lost] }) => {
      [won!.name, lost!.name] = [lost!.name, won!.name];
    });
    expect(action(tables, "tackle").adjectives).toMatchObject([
      { key: "won", name: "lost" },
      { key: "lost", name: "won" },
    ]);
  });
});

describe("actions", () => {
  test("one that events use is not deleted", () => {
    expect(() => removeAction(sampleMatch(), "shot")).toThrow("actionInUse");
  });

  test("one moves only within its category, and joins another at its end", () => {
    const ids = (tables: Tables) => selectActionsByCategory(tables)[1]!.actions.map(({ id }) => id);
    const tables = freshInstall();
    expect(after(tables, (now) => shiftAction(now, "pass", -1))).toEqual(tables);
    const moved = edit(tables, "shot", (draft) => (draft.categoryId = "possession"));
    expect(ids(moved).at(-1)).toBe("shot");
    const raised = after(moved, (now) => shiftAction(now, "shot", -1));
    expect(ids(raised).slice(-2)).toEqual(["shot", RECEPTION]);
  });
});

test.each([RECEPTION, GOAL])("%s is renamed, but not removed, hidden or marked anew", (id) => {
  const tables = freshInstall();
  expect(tables.gridCells.filter(({ actionTypeId }) => actionTypeId === id)).toEqual([]);
  expect(() => removeAction(tables, id)).toThrow("library.refusal.builtIn");
  expect(() => setActionHidden(tables, id, true)).toThrow("library.refusal.builtIn");
  const edited = edit(tables, id, (draft) => {
    Object.assign(draft, { name: "Mine", kind: "shot", goal: "against", hidden: true });
    draft.adjectives.push({ key: "own", name: "header", ...SCORES });
  });
  expect(action(edited, id)).toEqual({ ...action(tables, id), name: "Mine" });
});

test("what receptions are read as counts as in use", () => {
  const tables = withReceptions();
  for (const id of ["pass", "ballLost"]) {
    expect(() => removeAction(tables, id)).toThrow("library.refusal.actionRead");
    expect(removeAction(freshInstall(), id).actionTypes).toEqual({ remove: [id] });
  }
  expect(removeAction(tables, "longBall").actionTypes).toEqual({ remove: ["longBall"] });

  const trimmed = dropFirstAdjective({ ...tables, gridCells: [] }, "pass");
  expect(action(trimmed, "pass").adjectives.at(-1)).toMatchObject({
    key: "accurate",
    hidden: true,
  });
  expect(selectPlay(trimmed).entries).toEqual(selectPlay(tables).entries);
});
