import type { ImagePickerAsset } from "expo-image-picker";
import { SECOND } from "@/rules/clock/time";
import type { VideoFile } from "@/rules/video/video";

/** A browser's picker gives a `blob:` address, which lives only as long as the page. */
const alive = new Set<string>();

/** Here the picker counts in seconds. */
export async function keepCopy({ uri, duration }: ImagePickerAsset): Promise<VideoFile> {
  alive.add(uri);
  return { localUri: uri, durationMs: (duration ?? 0) * SECOND };
}

export function locateCopy(localUri: string): string | null {
  return alive.has(localUri) ? localUri : null;
}

export function deleteCopy(localUri: string): void {
  alive.delete(localUri);
  URL.revokeObjectURL(localUri);
}
