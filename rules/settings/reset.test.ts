import { changeSettings } from "@/rules/core/settings";
import { after, freshInstall, member, sampleMatch } from "@/tests/support/matches";
import { wipe } from "./reset";

const pattern = { id: "pattern", title: "Corner", strokes: [], tokens: [], updatedAt: 1 };
const used = after({ ...sampleMatch(), patterns: [pattern] }, (now) =>
  changeSettings(now, { locale: "it", defaultPlayerId: member(now, "home", 10).id }),
);
const kept = after({ ...freshInstall(), patterns: [pattern] }, (now) =>
  changeSettings(now, { locale: "it" }),
);

test("a reset wipes the match and the default, and nothing else", () => {
  const { teams, players } = used;
  expect(after(used, (now) => wipe(now, false))).toEqual({ ...kept, teams, players });
});

test("a reset with teams wipes their players too", () => {
  expect(after(used, (now) => wipe(now, true))).toEqual(kept);
});
