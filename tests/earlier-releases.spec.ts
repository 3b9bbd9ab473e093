// The stores and their figures were made by the code of release 1.0 (cda0fea) and 2.0 (76b0deb).
import firstRelease from "./fixtures/first-release.json";
import midMatch from "./fixtures/format-1.json";
import secondRelease from "./fixtures/format-2.json";
import { audit } from "./support/audit";
import { openStored } from "./support/faults";
import { expectCounts, expectTexts, expectTotalsToAddUp } from "./support/readStatistics";
import { expect, test } from "./support/test";

const PHONES = [
  ["in mid-match", midMatch.stored, firstRelease.figures.midMatch],
  ["with the sample", firstRelease.storedSample, firstRelease.figures.sample],
] as const;

for (const [name, stored, { score, events, totals, counts }] of PHONES) {
  test(`a phone left ${name} by the first release shows the same figures`, async ({ analyst }) => {
    await openStored(analyst, stored, "tab-home");
    await audit(analyst);
    await analyst.tap("tab-scouting");
    await expectTexts(analyst, { score: `FRA ${score} CRO` });
    await analyst.tap("tab-log");
    await expectTexts(analyst, { "log-count": events });
    await analyst.tap("tab-statistics");
    // A 0 that the record does not support is now a dash; the totals show that none has grown.
    await expectCounts(
      analyst,
      Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0)),
    );
    await expectTotalsToAddUp(analyst, totals);
  });
}

test("a phone left in mid-match by the second release opens whole, and can follow the ball", async ({
  analyst,
}) => {
  const [{ stored, tables }] = secondRelease;
  await openStored(analyst, stored, "tab-home");
  await audit(analyst);
  await analyst.tap("tab-scouting", "follow-toggle", "player-home-7");
  const { events, substitutions, bookings, notes } = await analyst.stored();
  expect({ substitutions, bookings, notes }).toEqual({
    substitutions: tables.substitutions,
    bookings: tables.bookings,
    notes: tables.notes,
  });
  expect(events).toEqual([
    ...tables.events,
    expect.objectContaining({ actionTypeId: "reception" }),
  ]);
});
