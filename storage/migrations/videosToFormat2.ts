import { z } from "zod";
import type { OldRow } from "./migration";

/** Format 1 had one file. Its first kickoff was 0 until it was set, and stays a kickoff at 0. */
export function videoToFormat2(video: OldRow): OldRow {
  const { id, localUri, durationMs, kickoffOffsetMs, laterOffsetsMs } = video;
  const kickoffs = [kickoffOffsetMs, ...z.array(z.unknown()).parse(laterOffsetsMs)];
  return {
    id,
    files: [{ id: 1, localUri, durationMs, attachedAt: 0 }],
    syncs: kickoffs.flatMap((atMs, index) =>
      atMs === null ? [] : [{ period: index + 1, fileId: 1, atMs, clockMs: 0 }],
    ),
  };
}
