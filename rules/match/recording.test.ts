import { applyChange } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { undoOf } from "@/rules/safety/undo";
import { after, member } from "@/tests/support/matches";
import { kickoff, Recorder, shirt } from "@/tests/support/recorder";
import { playersOnBench } from "./candidates";
import { lineupAt } from "./lineup";
import { cleanNote, putEntries } from "./recording";
import { selectSquads } from "./squads";

describe("entries of one instant", () => {
  const mbappe = shirt("home", 10).id;

  test("a third yellow is refused, even before two that share a time", () => {
    const app = new Recorder();
    app.put(app.card(60_000, mbappe));
    app.put(app.card(60_000, mbappe));
    expect(app.put(app.card(0, mbappe))).toBe("refusal.alreadySentOff");
  });

  test("a missed first yellow is refused if the player was replaced right after his second", () => {
    const app = new Recorder();
    app.put(app.card(60_000, mbappe));
    app.put(app.substitution(60_000, 10, 15));
    expect(app.put(app.card(0, mbappe))).toBe("refusal.notOnPitch");
  });
});

test("a note is trimmed, and holds 1 to 1,000 characters", () => {
  expect(cleanNote(` ${"a".repeat(1000)}\n`)).toHaveLength(1000);
  expect(() => cleanNote("a".repeat(1001))).toThrow("refusal.noteTooLong");
  expect(() => cleanNote(" \n ")).toThrow("refusal.noteEmpty");
});

describe("a player who is out", () => {
  const outsider = shirt("home", 15);
  const others = kickoff.matchPlayers.filter(({ id }) => id !== outsider.id);
  const start = { ...kickoff, matchPlayers: others };
  const bench = (tables: Tables) => playersOnBench(selectSquads(tables)!.home, lineupAt(tables));

  test("is offered after the reserves, becomes one as he comes on, and is out again on Undo", () => {
    expect(bench(start).at(-1)).toMatchObject({ id: outsider.id, status: "out" });
    const change = putEntries(start, [new Recorder().substitution(60_000, 10, 15)]);
    const changed = applyChange(start, change);
    expect(member(changed, "home", 15).status).toBe("reserve");
    expect(lineupAt(changed).slots.map((slot) => slot.member?.id)).toContain(outsider.id);
    expect(after(changed, undoOf(start, change))).toEqual(start);
  });

  test("cannot come on once he has been sent off", () => {
    const app = new Recorder();
    app.tables = start;
    app.put(app.card(0, outsider.id, "red"));
    expect(bench(app.tables).map(({ id }) => id)).not.toContain(outsider.id);
    expect(app.put(app.substitution(60_000, 10, 15))).toBe("refusal.notReserve");
  });
});

test("a note with no text is kept only while it is starred", () => {
  const app = new Recorder();
  const note = { kind: "note" as const, ...app.stamp(0), text: "" };
  expect(app.put(note)).toBe("refusal.noteEmpty");
  expect(app.put({ ...note, starred: true })).toBeNull();
});

test("an automatic red keeps its own star when its yellow moves", () => {
  const app = new Recorder();
  const mbappe = shirt("home", 10).id;
  app.put(app.card(0, mbappe));
  const second = app.card(60_000, mbappe);
  app.put(second);
  app.put({ ...app.tables.bookings[2]!, starred: true });
  app.put({ ...second, clockMs: 90_000 });
  expect(app.tables.bookings.map(({ starred }) => starred)).toEqual([undefined, undefined, true]);
});
