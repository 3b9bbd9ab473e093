import {
  formatClock,
  MINUTE,
  parseClock,
  periodSpan,
  type MatchTime,
  MatchFormat,
} from "@/rules/clock/time";
import type { Change } from "@/rules/core/change";
import { PERIODS, type Period, type Tables, type VideoAttachment } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { selectMatch } from "@/rules/match/match";

export type VideoFile = Pick<VideoAttachment, "localUri" | "durationMs">;

/** Added time beyond this share of a period is more likely the break, or the next period. */
const LONGEST_ADDED_SHARE = 1 / 4;
/** The end of a break, when the teams line up, belongs to the period about to start. */
const LINING_UP_MS = MINUTE;

export function selectVideo(tables: Tables): VideoAttachment | undefined {
  return tables.videos[0];
}

/** The video's time at a period's kickoff, if it has been set. */
export function kickoffOf(video: VideoAttachment, period: Period): number | null {
  return period === 1 ? video.kickoffOffsetMs : (video.laterOffsetsMs[period - 2] ?? null);
}

function kickoffsOf(video: VideoAttachment): { period: Period; atMs: number }[] {
  return PERIODS.flatMap((period) => {
    const atMs = kickoffOf(video, period);
    return atMs === null ? [] : [{ period, atMs }];
  });
}

/** Where a moment of the match is in the video; `null` while its period has no kickoff. */
export function positionOf(video: VideoAttachment, { period, clockMs }: MatchTime): number | null {
  const kickoff = kickoffOf(video, period);
  return kickoff === null ? null : kickoff + clockMs;
}

function isWellPastEnd({ period, clockMs }: MatchTime, format: MatchFormat): boolean {
  return clockMs > periodSpan(period, format).length * MINUTE * (1 + LONGEST_ADDED_SHARE);
}

/** The match time at a position in the video. Before kickoff it is 0. */
export function timeAt(video: VideoAttachment, positionMs: number, format: MatchFormat): MatchTime {
  const kickoffs = kickoffsOf(video);
  const begun = kickoffs.findLast(({ atMs }) => atMs <= positionMs);
  if (!begun) return { period: 1, clockMs: 0 };
  const time = { period: begun.period, clockMs: positionMs - begun.atMs };
  const next = kickoffs.find(({ atMs }) => atMs > positionMs && atMs - positionMs <= LINING_UP_MS);
  return next && isWellPastEnd(time, format) ? { period: next.period, clockMs: 0 } : time;
}

/** The next period, if `time` is well past the end of its own and the next has no kickoff yet. */
export function overdueKickoff(
  video: VideoAttachment,
  time: MatchTime,
  format: MatchFormat,
): Period | null {
  const next = PERIODS.find((period) => period > time.period);
  const unset = next !== undefined && kickoffOf(video, next) === null;
  return unset && isWellPastEnd(time, format) ? next : null;
}

/** Reads `60`, `60 s`, `1:00` or `1:02:30` as a time in the video. */
export function parseOffset(typed: string): number {
  return parseClock(typed.replace(/s\s*$/i, ""), { bareSeconds: true });
}

function withKickoff(video: VideoAttachment, period: Period, atMs: number | null): Change {
  const laterOffsetsMs: VideoAttachment["laterOffsetsMs"] = [...video.laterOffsetsMs];
  if (period > 1) laterOffsetsMs[period - 2] = atMs;
  const kickoffOffsetMs = period === 1 ? (atMs ?? 0) : video.kickoffOffsetMs;
  return { videos: { put: [{ ...video, kickoffOffsetMs, laterOffsetsMs }] } };
}

/** Kickoffs lie within the video, in the order of their periods. */
export function setKickoff(tables: Tables, period: Period, atMs: number): Change {
  const video = required(selectVideo(tables));
  if (atMs >= video.durationMs) {
    throw new Refusal("video.kickoffPastEnd", { end: formatClock(video.durationMs) });
  }
  for (const other of kickoffsOf(video)) {
    const values = { time: formatClock(other.atMs) };
    if (other.period < period && other.atMs >= atMs) {
      throw new Refusal("video.kickoffTooEarly", values);
    }
    if (other.period > period && other.atMs <= atMs) {
      throw new Refusal("video.kickoffTooLate", values);
    }
  }
  return withKickoff(video, period, atMs);
}

export function clearKickoff(tables: Tables, period: Period): Change {
  return withKickoff(required(selectVideo(tables)), period, null);
}

function playable({ localUri, durationMs }: VideoFile): VideoFile {
  if (!Number.isFinite(durationMs) || durationMs < 1) throw new Refusal("video.notPlayable");
  return { localUri, durationMs: Math.round(durationMs) };
}

/** A new video for the match that it was chosen for. The old one's kickoffs mean nothing in it. */
export function attachVideo(tables: Tables, matchId: string, file: VideoFile): Change {
  if (selectMatch(tables)?.id !== matchId) throw new Refusal("refusal.gone");
  const video: VideoAttachment = {
    id: matchId,
    ...playable(file),
    kickoffOffsetMs: 0,
    laterOffsetsMs: [null, null, null],
  };
  return { videos: { put: [video] } };
}

/** Another copy of the same video, which keeps the kickoffs. */
export function reattachVideo(tables: Tables, matchId: string, file: VideoFile): Change {
  const video = { ...required(tables.videos.find(({ id }) => id === matchId)), ...playable(file) };
  const outside = kickoffsOf(video).find(({ atMs }) => atMs >= video.durationMs);
  if (outside) {
    throw new Refusal("video.tooShort", {
      end: formatClock(video.durationMs),
      time: formatClock(outside.atMs),
    });
  }
  return { videos: { put: [video] } };
}
