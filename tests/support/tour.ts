import { EMPTY_TABLES } from "@/rules/core/change";
import type { Locale, MatchEvent, Side, Tables } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import type { Analyst } from "./analyst";
import { makeClip, pickClip } from "./clip";
import { failWrites, openSpoiled } from "./faults";
import { after, KICKOFF, member, sampleMatch, seeded } from "./matches";
import { FRANCE } from "./sheets";

/** France pass the ball round, so that there are rates, zones and links to draw. */
function passes(tables: Tables): MatchEvent[] {
  const random = seeded(3);
  const shirts = [1, 4, 6, 10, 7, 13, 21, 14, 9, 2, 5];
  return Array.from({ length: 80 }, (_, at) => {
    const { id, teamId } = member(tables, "home", shirts[at % shirts.length]!);
    return {
      kind: "event",
      id: 1000 + at,
      matchId: tables.matches[0]!.id,
      period: 1,
      clockMs: 4000 * (at + 1),
      actionTypeId: "pass",
      adjective: random() < 0.8 ? "accurate" : "inaccurate",
      teamId,
      playerId: id,
      x: Math.round(random() * 100) / 100,
      y: Math.round(random() * 100) / 100,
      createdAt: KICKOFF,
    };
  });
}

/** The sample with passes, a pattern and a renamed preset, and with names as long as they may be. */
export function crowdedPhone(locale: Locale) {
  const strokes = [
    {
      tool: "arrow" as const,
      color: "#FFFFFF",
      points: [
        [0.6, 0.2],
        [0.9, 0.5],
      ] as [number, number][],
    },
  ];
  const title = "Short corner, cut back to the edge of the box, left side";
  return after(
    sampleMatch(),
    (tables) => changeSettings(tables, { locale }),
    (tables) => ({ events: { put: passes(tables) } }),
    ({ teams, players, actionTypes }) => ({
      teams: {
        put: [{ ...teams[0], name: "Borussia Mönchengladbach Under-19 Women", color: "#FFFFFF" }],
      },
      players: {
        put: [
          { ...players[9], name: "Jan Vennegoor of Hesselink Papastathopoulos Alexander-Arnold" },
        ],
      },
      actionTypes: { put: [{ ...actionTypes[3], name: "Line-breaking pass, half-space" }] },
      patterns: { put: [{ id: "corner", title, strokes, tokens: [], updatedAt: KICKOFF }] },
    }),
  );
}

/** A test id to tap, a pattern whose first match to tap, or anything else to do. */
type Step = string | RegExp | ((analyst: Analyst) => Promise<unknown>);
/** A screen, and the steps that lead to it from the one before. */
type Stop = [screen: string, ...steps: Step[]];

const typing = (testId: string, text: string) => (analyst: Analyst) => analyst.type(testId, text);
/** A tablet shows at once what lies behind these. */
const onPhones = (testId: string) => async (analyst: Analyst) => {
  if ((await analyst.find(testId).count()) > 0) await analyst.tap(testId);
};
const discarding = (analyst: Analyst) => analyst.answer("confirm");
const adding = (side: Side): Step[] => [
  `${side}-team`,
  "add-team",
  typing("team-name", `${side} town`),
  "confirm",
];
const attaching = async (analyst: Analyst) =>
  pickClip(analyst, await makeClip(analyst.page, { seconds: 90 }));

/** Each leg starts from Home. */
export const LEGS = {
  match: [
    ["home"],
    ["replace dialog", "load-sample"],
    ["match setup", "cancel", "create-match"],
    ["calendar", "match-date"],
    ["team picker", "home-team"],
    ["match details", "back", "back", "edit-match"],
    ["lineup", "back", "open-lineup"],
    ["lineup on a pitch", "open-pitch"],
    ["shapes", "shape"],
    ["formation", "back", "save-formation"],
    ["lineup's team sheet", "back", "paste-home"],
    ["pasted team sheet", typing("sheet-text", `${FRANCE}\n104. Nobody`)],
    ["teams", "back", discarding, "back", "open-teams"],
    ["import", "import-team"],
    ["team editor", "back", /^team-Borussia/],
    ["team's team sheet", "paste-sheet"],
    ["player editor", "back", /^team-Borussia/, "shirt-1"],
  ],
  library: [
    ["library", "open-library"],
    ["changed presets", (analyst) => analyst.reach(analyst.find("restore-presets"))],
    ["category editor", "edit-category-1"],
    ["action editor", "back", /^action-(Shot|Tiro)$/],
    ["adjectives", (analyst) => analyst.reach(analyst.find("adjective-name-2"))],
    ["grids", "back", "back", "open-grids"],
    ["new grid", "add-grid"],
    ["grid editor", "back", /^open-grid-(Full|Completa)$/],
    ["grid button", "slot-1-1"],
    ["grid's actions", "clear-button"],
    ["patterns", "toast-dismiss", "back", "back", "open-patterns"],
    ["pattern title", "rename-pattern"],
    ["pattern board", "back", "pattern-row"],
    ["penalty area", "board-view-box"],
    ["settings", "back", "back", "open-settings"],
    ["default picker", "default-setting"],
  ],
  scouting: [
    ["scouting", "tab-scouting"],
    ["adjective", "cell-1-1"],
    ["player", "sheet-skip"],
    ["team's tab", "player-more", "team-tab-home"],
    ["location", "player-home-10"],
    ["period menu", "period"],
    ["start times", "open-start-times"],
    ["shoot-out", "back", "period", "period-shootout", "player-home-10", "kick-scored"],
    ["clock menu", "back", "clock"],
    ["grid menu", "grid-switcher"],
    ["what will you tag", "open-plan"],
    ["goal menu", "score"],
    ["default menu", "default-chip"],
    ["substitution", "sheet-close", "quick-substitution", "player-home-10"],
    ["booking", "sheet-discard", "quick-booking", "player-home-10"],
    ["note", "sheet-discard", "quick-note"],
    ["help", "sheet-close", "grid-switcher", "open-help"],
  ],
  follow: [
    ["both teams", "tab-scouting", "follow-toggle", "player-home-6", "player-home-10"],
    ["a shot's question", "cell-1-1"],
    ["follow menu", "follow-menu"],
    ["one team", "follow-home"],
    ["team buttons", "follow-menu", "follow-teams", "team-only-away"],
    ["last five", "quick-star", onPhones("follow-list")],
    ["recent changes", "undo-2", "tab-log", "open-history"],
    ["starred", "back", "tab-home", "open-starred"],
    [
      "unsaved",
      "back",
      "tab-scouting",
      failWrites,
      "cell-1-2",
      (analyst) => analyst.reach(analyst.find("unsaved")),
    ],
    ["unsaved at home", "unsaved-leave"],
  ],
  review: [
    ["log", "tab-log"],
    ["player filter", "filter-player"],
    ["action filter", "cancel", "filter-action"],
    ["outcome filter", "cancel", "filter-outcome"],
    ["time filter", "cancel", "filter-time"],
    ["entry editor", "cancel", "log-row"],
    ["new entry", "back", "log-add"],
    ["summary", "back", "tab-statistics"],
    ["timeline", (analyst) => analyst.reach(analyst.find("timeline"))],
    ["span menu", "span"],
    ["last minutes", "span-last"],
    ["after a goal", "span", "span-turn-1"],
    ["pins", "span", "span-match", "summary-pin"],
    ["picked number", "cancel", "summary-home-shots"],
    ["zones", "view-pitch"],
    ["map's subjects", "map-subject"],
    ["moves", "map-moves"],
    ["marks", "map-subject", "map-passes", "map-marks"],
    ["pass links", "map-links"],
    ["counts", "view-counts"],
    ["counts by player", "players-all"],
    ["players", "view-players"],
    ["passing", onPhones("columns-passing")],
    ["rating", "players-rate"],
    ["player card", "tab-home", "open-lineup", "card-home-10"],
    ["player's zone", "zone-2-2"],
    ["player's verdict", (analyst) => analyst.reach(analyst.find("player-judgment"))],
  ],
  video: [
    ["no video", "open-video"],
    ["video kickoffs", attaching, typing("kickoff-text", "5")],
    ["video markers", "confirm", "toast-dismiss", "video-tab-markers"],
    ["clips", "video-watch", "video-toggle", "clip-length"],
    ["full screen", "video-full"],
    ["video scouting", "back", "clip-stop", "video-scout"],
    ["video's options", "video-options"],
  ],
  blank: [
    ["empty home", "open-settings", "reset-teams", "reset-app", "confirm", "toast-dismiss", "back"],
    ["no match", "tab-scouting"],
    ["no teams", "tab-home", "open-teams"],
    ["new team", "add-team"],
    [
      "empty lineup",
      "back",
      "back",
      "create-match",
      ...adding("home"),
      ...adding("away"),
      "confirm",
    ],
    ["empty pitch", "open-pitch"],
    ["nothing tagged", "back", "to-scouting"],
    ["empty log", "tab-log"],
    ["empty statistics", "tab-statistics"],
    ["unreadable data", (analyst) => openSpoiled(analyst, EMPTY_TABLES, { events: "{" })],
  ],
} satisfies Record<string, Stop[]>;

/** Walks one leg through the open app, and calls `look` at each stop. */
export async function tour(analyst: Analyst, leg: Stop[], look: (screen: string) => Promise<void>) {
  for (const [screen, ...steps] of leg) {
    for (const step of steps) {
      if (typeof step === "function") await step(analyst);
      else await analyst.press(analyst.find(step).first());
    }
    await look(screen);
  }
}
