import type { Locale } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import type { Analyst } from "./analyst";
import { makeClip, pickClip } from "./clip";
import { after, KICKOFF, sampleMatch } from "./matches";

/** The sample with a pattern, and with names as long as they may be. */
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
    ({ teams, players }) => ({
      teams: {
        put: [{ ...teams[0], name: "Borussia Mönchengladbach Under-19 Women", color: "#FFFFFF" }],
      },
      players: {
        put: [
          { ...players[9], name: "Jan Vennegoor of Hesselink Papastathopoulos Alexander-Arnold" },
        ],
      },
      patterns: { put: [{ id: "corner", title, strokes, tokens: [], updatedAt: KICKOFF }] },
    }),
  );
}

/** Each screen, by the taps that lead to it from the one before. A pattern taps its first match. */
const STOPS: [screen: string, ...taps: (string | RegExp)[]][] = [
  ["home"],
  ["replace dialog", "load-sample"],
  ["match setup", "cancel", "create-match"],
  ["calendar", "match-date"],
  ["team picker", "home-team"],
  ["lineup", "back", "back", "open-lineup"],
  ["formation", "save-formation"],
  ["player card", "back", "card-home-10"],
  ["teams", "back", "back", "open-teams"],
  ["import", "import-team"],
  ["team editor", "back", /^team-Borussia/],
  ["player editor", "shirt-1"],
  ["library", "back", "back", "back", "open-library"],
  ["category editor", "edit-category-1"],
  ["action editor", "back", /^action-(Shot|Tiro)$/],
  ["grids", "back", "back", "open-grids"],
  ["new grid", "add-grid"],
  ["grid editor", "back", /^open-grid-(Full|Completa)$/],
  ["grid button", "slot-1-1"],
  ["patterns", "back", "back", "open-patterns"],
  ["pattern board", "pattern-row"],
  ["settings", "back", "back", "open-settings"],
  ["default picker", "default-setting"],
  ["scouting", "back", "back", "tab-scouting"],
  ["adjective", "cell-1-1"],
  ["player", "sheet-skip"],
  ["location", "player-home-10"],
  ["period menu", "period"],
  ["clock menu", "clock"],
  ["grid menu", "grid-switcher"],
  ["default menu", "default-chip"],
  ["note", "sheet-close", "quick-note"],
  ["log", "sheet-close", "tab-log"],
  ["entry editor", "log-row"],
  ["statistics", "back", "tab-statistics"],
  ["no video", "tab-home", "open-video"],
];

/** Visits every screen of the open app, and calls `look` on each. */
export async function tour(analyst: Analyst, look: (screen: string) => Promise<void>) {
  for (const [screen, ...taps] of STOPS) {
    for (const testId of taps) await analyst.press(analyst.find(testId).first());
    await look(screen);
  }
  await pickClip(analyst, await makeClip(analyst.page, { seconds: 90 }));
  await analyst.type("kickoff-text", "5");
  await look("video kickoffs");
  await analyst.tap("confirm", "toast-dismiss", "video-tab-markers");
  await look("video markers");
  await analyst.tap("video-scout");
  await look("video scouting");
}
