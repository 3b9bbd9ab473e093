import type { OldRow } from "./migration";

export function videoToFormat2(video: OldRow): OldRow {
  return video;
}
