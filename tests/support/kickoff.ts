import type { Side } from "@/rules/core/model";
import type { Analyst } from "./analyst";
import { CLUBS } from "./league";

export const ELEVEN = Array.from({ length: 11 }, (_, at) => at + 1);

/** The eleven lowest shirt numbers of a bundled club. */
function firstEleven(club: string) {
  const { players } = CLUBS.find(({ name }) => name === club)!;
  return players.map(({ number }) => number).slice(0, 11);
}

/** On Match setup, chooses two saved teams that are near the top of the list. */
export function chooseTeams(analyst: Analyst, home: string, away: string) {
  return analyst.tap("home-team", `pick-${home}`, "away-team", `pick-${away}`);
}

/** On Match setup, imports two clubs of one division and chooses them. */
async function importClubs(analyst: Analyst, division: string, home: string, away: string) {
  await analyst.tap("home-team", "import-team", `division-${division}`);
  await analyst.tap(`import-${home}`, `import-${away}`, "back");
  await analyst.tap(`pick-${home}`, "away-team", `pick-${away}`);
}

/** On Match setup, adds a team with shirts 1 to 18, which chooses it. */
export async function addTeam(analyst: Analyst, side: Side, name: string, code: string) {
  await analyst.tap(`${side}-team`, "add-team");
  await analyst.type("team-name", name);
  await analyst.type("team-code", code);
  await analyst.tap("add-shirts");
  await analyst.find("shirt-1").waitFor();
  await analyst.tap("confirm");
  await analyst.find(`${side}-team`).waitFor();
}

/** On Lineup, makes starters of these players who are out, and reserves of the rest. */
export function pickStarters(analyst: Analyst, side: Side, numbers: number[]) {
  return analyst.tap(...numbers.map((number) => `lineup-${side}-${number}`), `bench-${side}`);
}

/** From Home on a fresh install to Lineup, with two imported clubs and eleven starters each. */
export async function setUpClubs(analyst: Analyst, home = "Arsenal", away = "Chelsea") {
  await analyst.tap("create-match");
  await importClubs(analyst, "Premier League", home, away);
  await analyst.tap("confirm");
  await pickStarters(analyst, "home", firstEleven(home));
  await pickStarters(analyst, "away", firstEleven(away));
}

/** From Lineup to a running clock. */
export function kickOff(analyst: Analyst) {
  return analyst.tap("to-scouting", "clock-toggle");
}

/** Counts the touches that the page receives. The function that it returns reads the count and resets it. */
export async function countTaps(analyst: Analyst) {
  const counter = await analyst.page.evaluateHandle(() => {
    const seen = { taps: 0 };
    document.addEventListener("touchstart", () => (seen.taps += 1), { capture: true });
    return seen;
  });
  return () =>
    counter.evaluate((seen) => {
      const { taps } = seen;
      seen.taps = 0;
      return taps;
    });
}
