import { SECOND } from "@/rules/core/time";
import type { Analyst } from "./support/analyst";
import { makeClip, pickClip } from "./support/clip";
import { holdTimeAt } from "./support/clock";
import { KICKOFF } from "./support/matches";
import { expectTexts } from "./support/readStatistics";
import { CROATIA, FRANCE } from "./support/sheets";
import { expect, test } from "./support/test";
import { Thumb } from "./support/thumb";

const SHOT = "cell-1-1";

type Way = {
  answer: string[];
  /** The taps at each 2 s of the play before France's shot. */
  play: string[][];
  /** Who shot, unless the default says so. */
  shooter?: string;
  shows: Record<string, string | number>;
  /** Figures that this way of tagging cannot support. */
  hides: string[];
};

const shirts = (...who: string[]) =>
  who.map((one) => [one.includes("-") ? `player-${one}` : `team-only-${one}`]);

const WAYS: Record<string, Way> = {
  "key moments": {
    answer: ["plan-moments"],
    play: [["cell-3-3", "player-home-6", "sheet-skip"]],
    shooter: "player-home-10",
    shows: { "summary-home-shots": 1 },
    hides: ["summary-home-possession", "summary-home-passes"],
  },
  possession: {
    answer: ["plan-possession"],
    play: shirts(...Array(5).fill(["home", "away"]).flat(), "home"),
    shooter: "team-only-home",
    shows: { "summary-home-possession": /^55/ },
    hides: ["summary-home-passes", "summary-home-ballKept"],
  },
  "one team": {
    answer: ["plan-home"],
    play: shirts("home-4", "home-6", "away", "home-13", "home-7"),
    shooter: "player-home-10",
    shows: { "summary-home-passes": 3, "summary-home-ballKept": /^75/ },
    hides: ["summary-away-passes", "summary-home-passRate"],
  },
  "both teams": {
    answer: ["plan-both"],
    play: shirts(...Array(2).fill(["home-4", "home-6", "away-10", "away-7", "home-7"]).flat()),
    shooter: "player-home-10",
    shows: { "summary-home-possession": /^60/, "summary-away-ballKept": /^50/ },
    hides: ["summary-home-passRate"],
  },
  "one player": {
    answer: ["plan-player", "player-home-10"],
    play: [["cell-2-1", "adjective-accurate", "sheet-skip"]],
    shows: { "summary-home-shots": 1 },
    hides: ["summary-home-possession", "summary-away-shots"],
  },
};

async function pasteBothTeams(analyst: Analyst) {
  await analyst.tap("create-match");
  for (const [side, name, sheet] of [
    ["home", "France", FRANCE],
    ["away", "Croatia", CROATIA],
  ] as const) {
    await analyst.tap(`${side}-team`, "add-team");
    await analyst.type("team-name", name);
    await analyst.tap("paste-sheet");
    await analyst.type("sheet-text", sheet);
    await analyst.tap("confirm");
    await expect(analyst.find(`${side}-team`)).toContainText(name);
  }
  await analyst.tap("confirm", "to-scouting");
}

for (const [name, { answer, play, shooter, shows, hides }] of Object.entries(WAYS)) {
  test(`a newcomer tags ${name}, slips, mends, briefs the coach and shows the clip`, async ({
    analyst,
    page,
  }) => {
    test.slow();
    let now = KICKOFF;
    const pass = (seconds: number) => holdTimeAt(page, (now += seconds * SECOND));
    await pass(0);
    await analyst.open();
    await pasteBothTeams(analyst);
    await analyst.tap(...answer);

    // He forgets to start the clock, and his thumb bounces.
    for (const [first, ...rest] of play) {
      await analyst.bounce(analyst.find(first!));
      await analyst.tap(...rest);
      await pass(2);
    }
    await analyst.tap(SHOT, "adjective-goal");
    const spot = () => analyst.pointOn("pitch", 0.9, 0.5);
    if (shooter) await (await Thumb.of(analyst)).slide(await analyst.pointOn(shooter), spot);
    else await analyst.tapAt(await spot());
    await pass(10);
    await analyst.tap("quick-star", "score", "goal-away");
    await pass(10);
    await analyst.tap("clock-toggle", "period", "open-start-times", "confirm");
    const { events } = await analyst.stored();
    expect(events.map(({ clockMs }) => clockMs / SECOND)).toEqual([
      ...play.map((_, at) => 2 * at),
      2 * play.length,
      2 * play.length + 10,
    ]);

    await analyst.restart();
    await analyst.tap("tab-statistics");
    await expectTexts(analyst, { "statistics-score": /1–1/, ...shows });
    for (const id of hides) await expect(analyst.find(id).filter({ hasText: /\d/ })).toHaveCount(0);

    await analyst.tap("tab-home", "open-video");
    await pickClip(analyst, await makeClip(page, { seconds: 60, width: 160, height: 90 }));
    await analyst.tap("kickoff-here", "back", "open-starred", "starred-play");
    await expect(analyst.find("clip-number")).toContainText("1/1");
  });
}
