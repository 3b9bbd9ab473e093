import * as fc from "fast-check";
import { applyChange } from "@/rules/core/change";
import { rollingMatch } from "@/tests/support/loggedMatch";
import { member } from "@/tests/support/matches";
import { faultsOf } from "./lineup";
import { putEntries, removeEntry, writing } from "./recording";
import { displacedBy, goingWith, returnOf } from "./recordingConflicts";

/** 13 goes off and comes back, and is then replaced by 12. */
const rolling = rollingMatch([10, 13, 15], [20, 15, 13], [30, 13, 12]);
const [off, back, last] = rolling.substitutions;

test("either half of a pair takes the other with it, and leaves the later change", () => {
  expect(goingWith(rolling, off!)).toEqual([back]);
  expect(goingWith(rolling, back!)).toEqual([off]);
  expect(goingWith(rolling, last!)).toEqual([]);
  expect(applyChange(rolling, removeEntry(rolling, back!, [off!])).substitutions).toEqual([last]);
});

test("a missed pair fits only together", () => {
  const missed = { ...rolling, substitutions: [last!] };
  expect(displacedBy(missed, [off!])).toEqual([last]);
  const pair = [off!, returnOf(off!, back!.id, { period: 1, clockMs: back!.clockMs })];
  expect(applyChange(missed, putEntries(missed, pair))).toMatchObject({
    substitutions: rolling.substitutions,
  });
});

test("an edit that is itself impossible displaces nothing", () => {
  const edited = { ...off!, outPlayerId: member(rolling, "home", 18).id };
  expect(displacedBy(rolling, [edited])).toEqual([]);
  expect(() => putEntries(rolling, [edited])).toThrow("refusal.notOnPitch");
});

test("any substitution of a rolling match can be deleted, or moved, with those that it names", () => {
  const swaps = fc.array(fc.tuple(fc.nat(2), fc.nat(1)), {
    minLength: 1,
    maxLength: 10,
    size: "max",
  });
  const holds = fc.property(swaps, fc.nat(), fc.nat(12), (picks, which, minute) => {
    const [playing, bench] = [
      [13, 6, 10],
      [15, 12],
    ];
    const tables = rollingMatch(
      ...picks.map(([leaves, enters], at): [number, number, number] => {
        [playing[leaves], bench[enters]] = [bench[enters]!, playing[leaves]!];
        return [at + 1, bench[enters], playing[leaves]];
      }),
    );
    const target = tables.substitutions[which % picks.length]!;
    const along = goingWith(tables, target);
    const left = applyChange(tables, removeEntry(tables, target, along)).substitutions;
    expect(left).toHaveLength(picks.length - 1 - along.length);

    const moved = [{ ...target, clockMs: minute * 60_000 + 1 }];
    if (faultsOf(tables, writing(tables, moved)).some(([id]) => id === target.id)) return;
    expect(() => putEntries(tables, moved, displacedBy(tables, moved))).not.toThrow();
  });
  fc.assert(holds, { seed: 24, numRuns: 200 });
});
