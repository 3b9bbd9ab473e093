import { changeMatch } from "@/rules/core/currentMatch";
import { after, sampleMatch } from "@/tests/support/matches";
import { expect, test } from "@/tests/support/test";

test.use({ viewport: { width: 360, height: 740 } });

test("a small phone shows all six tiles, and a reopened sample continues", async ({ analyst }) => {
  await analyst.open(after(sampleMatch(), (tables) => changeMatch(tables, { status: "paused" })));
  const tabs = (await analyst.find("tab-home").boundingBox())!.y;
  for (const tile of ["teams", "library", "grids", "video", "patterns", "settings"]) {
    await expect(analyst.find(`open-${tile}`)).toBeInViewport({ ratio: 1 });
    expect((await analyst.pointOn(`open-${tile}`, 0.5, 1)).y).toBeLessThanOrEqual(tabs);
  }
  await expect(analyst.find("retag-sample")).toBeVisible();
  await expect(analyst.find("open-match")).toHaveText("Continue tagging");
  await analyst.tap("open-match");
  await expect(analyst.find("score")).toHaveText("FRA 4–2 CRO");
});
