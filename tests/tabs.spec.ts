import { emptyMatch } from "./support/matches";
import { expect, test } from "./support/test";

test("a button that leads to a tab shows it again after a first visit", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-match", "tab-home", "open-match");
  await expect(analyst.find("clock")).toBeVisible();
  await analyst.tap("tab-home", "open-lineup", "to-scouting");
  await expect(analyst.find("clock")).toBeVisible();
});
