import { after, emptyMatch, member, sampleMatch } from "@/tests/support/matches";
import { lineupAt } from "./lineup";
import { matchPlayerOf } from "./lineupEdits";
import { cardForm, cardSoFar, changePlayerCard, typedCard } from "./playerCard";

const BLANK = { role: "", notes: "", conclusion: "", rating: "", judgment: "" };
const faults = (fields: Partial<typeof BLANK>) =>
  cardForm.safeParse({ ...BLANK, ...fields }).error?.issues.map(({ message }) => message);

test.each([
  [" ", null],
  ["1", 1],
  [" 07 ", 7],
  ["7 / 10", 7],
  ["7,0", 7],
  ["10", 10],
])("a rating of %j is %j", (rating, expected) => {
  expect(cardForm.parse({ ...BLANK, rating }).rating).toBe(expected);
});

test.each(["0", "11", "-1", "6.5", "4/5", "good"])("a rating of %j is refused", (rating) => {
  expect(faults({ rating })).toEqual(["match.card.error.rating"]);
});

test("text is refused only past its limit", () => {
  expect(faults({ role: "x".repeat(40), judgment: "x".repeat(1000) })).toBeUndefined();
  expect(faults({ role: "x".repeat(41), judgment: "x".repeat(1001) })).toEqual([
    "match.card.error.roleLong",
    "match.card.error.textLong",
  ]);
});

test("a card with mistakes keeps its text up to the limit, and the earlier rating", () => {
  const typed = { ...BLANK, notes: " Quick ", judgment: "x".repeat(1001), rating: "11" };
  expect(cardSoFar(typed, 6)).toMatchObject({
    notes: "Quick",
    judgment: "x".repeat(1000),
    rating: 6,
  });
  expect(cardSoFar({ ...typed, rating: "" }, 6).rating).toBeNull();
});

test("a shirt leaves its place only for another listed role", () => {
  const match = emptyMatch();
  const { id } = member(match, "home", 2);
  const place = { x: 0.3, y: 0.9 };
  const placed = { ...match, matchPlayers: [{ ...matchPlayerOf(match, id), role: "RB", place }] };
  const placeAs = (role: string) =>
    changePlayerCard(placed, id, { role }).matchPlayers?.put?.[0]?.place;
  expect(["RB", "Inverted full back", "LB"].map(placeAs)).toEqual([place, place, undefined]);
});

test("a player who is out gets a card, and stays out", () => {
  const blank = { ...emptyMatch(), matchPlayers: [] };
  const { id } = member(blank, "away", 10);
  const typed = { ...BLANK, notes: "Injured.", rating: "6" };
  const row = matchPlayerOf(
    after(blank, (tables) => changePlayerCard(tables, id, cardForm.parse(typed))),
    id,
  );
  expect(row.status).toBe("out");
  expect(typedCard(row)).toEqual(typed);
});

test("once the match has begun a role moves no shirt, with or without a formation", () => {
  const played = sampleMatch();
  const unplaced = played.matchPlayers.map((row) => ({ ...row, place: undefined }));
  const places = (tables: typeof played) =>
    lineupAt(tables).slots.map(({ starterId, place }) => [starterId, place]);
  for (const before of [played, { ...played, matchPlayers: unplaced }]) {
    const { id } = member(before, "home", 14);
    const tables = after(before, (now) => changePlayerCard(now, id, { role: "CM" }));
    expect(member(tables, "home", 14).role).toBe("CM");
    expect(places(tables)).toEqual(places(before));
  }
});
