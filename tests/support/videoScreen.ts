import { expect } from "@playwright/test";
import type { Tables } from "@/rules/core/model";
import type { Analyst } from "./analyst";
import { makeClip, pickClip } from "./clip";
import { emptyMatch } from "./matches";
import { timesOf } from "./video";

export const picture = (analyst: Analyst) => analyst.find("video-picture").locator("video");

export const position = (analyst: Analyst) =>
  picture(analyst).evaluate((video: HTMLVideoElement) => video.currentTime);

export async function loaded(analyst: Analyst) {
  await expect(picture(analyst)).toHaveJSProperty("readyState", 4);
}

/** Puts the real player at an exact position, which a finger on the scrubber cannot. */
export async function moveTo(analyst: Analyst, seconds: number, fileStartsAt = 0) {
  await loaded(analyst);
  await picture(analyst).evaluate(
    (video: HTMLVideoElement, to) => (video.currentTime = to),
    seconds,
  );
  await expect(analyst.page.getByRole("slider")).toHaveAttribute(
    "aria-valuenow",
    String(Math.floor(fileStartsAt + seconds)),
  );
}

export async function typeKickoff(analyst: Analyst, period: number, typed: string) {
  await analyst.tap(`kickoff-${period}`);
  await analyst.type("kickoff-text", typed);
  await analyst.tap("confirm");
}

/** Attaches a clip whose first half kicks off at 60 s. */
export async function attach(analyst: Analyst, seconds = 240, tables: Tables = emptyMatch()) {
  await analyst.open(tables);
  const clip = await makeClip(analyst.page, { seconds, width: 160, height: 90 });
  await analyst.tap("open-video");
  await pickClip(analyst, clip);
  await typeKickoff(analyst, 1, "60");
  await analyst.tap("toast-dismiss");
  return clip;
}

export async function tagAt(analyst: Analyst, seconds: number) {
  await moveTo(analyst, seconds);
  await analyst.tap("cell-1-1", "sheet-close");
}

export const times = async (analyst: Analyst) => timesOf(await analyst.stored());
