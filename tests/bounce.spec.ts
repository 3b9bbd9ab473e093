import { expectSameWhenDoubled } from "./support/doubled";
import { emptyMatch, seeded } from "./support/matches";
import { expect, test } from "./support/test";

test("a tagging run with every touch doubled stores what single touches store", async ({
  analyst,
}) => {
  test.slow();
  const random = seeded(3);
  const any = <T>(items: T[]) => items[Math.floor(random() * items.length)];
  const shirt = () =>
    any(
      ["home-1", "home-2", "home-6", "home-21", "away-2", "away-3", "away-17", "away-23"].map(
        (id) => `player-${id}`,
      ),
    );
  const event = () => [
    ...any([
      ["cell-1-1", "adjective-goal"],
      ["cell-1-1", "adjective-woodwork"],
      ["cell-2-1", "adjective-inaccurate"],
      ["cell-2-3"],
    ]),
    shirt(),
    "pitch",
  ];
  const moves = [
    ...["tab-scouting", "grid-switcher", "grid-Full", "clock-toggle"],
    ...Array.from({ length: 8 }, event).flat(),
    ...[
      "quick-booking",
      "player-away-7",
      "card-yellow",
      "quick-booking",
      "player-home-13",
      "card-yellow",
    ],
    ...["quick-substitution", "player-home-9", "player-home-18", ...event(), "undo-1"],
    ...[
      "cell-1-1",
      "adjective-off target",
      shirt(),
      "sheet-skip",
      "recent-1",
      "sheet-close",
      "undo-2",
      "toast-action",
    ],
    ...[
      "cell-2-3",
      "sheet-discard",
      "follow-toggle",
      shirt(),
      "follow-fail",
      shirt(),
      "follow-undo",
    ],
    ...["grid-switcher", "grid-One tap", "cell-1-1", "cell-1-4", "clock-toggle"],
  ];
  const { events, bookings, substitutions, matches } = await expectSameWhenDoubled(
    analyst,
    emptyMatch(),
    moves,
  );
  expect([events.length, bookings.length, substitutions.length, matches[0].status]).toEqual([
    12,
    2,
    1,
    "paused",
  ]);
});

test("a pill takes a tap while a palm rests on the glass", async ({ analyst, page }) => {
  await analyst.open();
  await analyst.tap("open-library");
  const palm = { id: 1, ...(await analyst.reach(analyst.find("action-Cross"))) };
  const thumb = { id: 2, ...(await analyst.reach(analyst.find("filter-1"))) };
  await analyst.outwaitBounce(palm);
  const input = await page.context().newCDPSession(page);
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [palm] });
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [palm, thumb] });
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [thumb] });
  await expect(analyst.find("filter-1")).toBeChecked();
});
