import asset from "@/assets/data/sample.json";
import { after, member, creation, sampleMatch } from "@/tests/support/matches";
import { checkHistory } from "./lineup";
import { loadSample, sampleSchema } from "./sample";
import { selectScore } from "./score";

const load = (tables) =>
  checkHistory(tables, loadSample(tables, sampleSchema.parse(asset), creation()));

test("the sample ends 4–2, counting the own goal for France", () => {
  expect(selectScore(sampleMatch())).toEqual({ home: 4, away: 2 });
});

test("loading it again reuses its teams and keeps the user's edits", () => {
  const edited = after(sampleMatch(), (tables) => ({
    teams: { put: [{ ...tables.teams[0], name: "Les Bleus" }] },
    players: {
      put: [{ ...tables.players.find(({ name }) => name === "Kylian Mbappé"), number: 77 }],
      remove: [member(tables, "home", 13).id],
    },
    actionTypes: { remove: ["ownGoal"] },
  }));
  const again = after(edited, load);
  expect(again.teams).toEqual(edited.teams);
  expect(again.players).toEqual(edited.players);
  expect(
    again.events.filter(({ playerId }) => playerId === member(again, "home", 77).id),
  ).toHaveLength(3);
  expect(again.substitutions).toHaveLength(4);
  expect(selectScore(again)).toEqual({ home: 4, away: 2 });
});
