import { File, Paths } from "expo-file-system";
import type { ImagePickerAsset } from "expo-image-picker";
import type { VideoFile } from "@/rules/video/video";

/**
 * Takes over the copy that the picker made. It stays in the cache, which no system backs up, and is
 * known by its name alone, because iOS moves the app's folders when it is updated.
 */
export async function keepCopy({ uri, duration }: ImagePickerAsset): Promise<VideoFile> {
  const copy = new File(uri);
  const localUri = `match-${copy.name}`;
  await copy.move(new File(Paths.cache, localUri));
  return { localUri, durationMs: duration ?? 0 };
}

/** The address to play, or `null` once the system has purged the copy. */
export function locateCopy(localUri: string): string | null {
  const copy = new File(Paths.cache, localUri);
  return copy.exists ? copy.uri : null;
}

export function deleteCopy(localUri: string): void {
  const copy = new File(Paths.cache, localUri);
  if (copy.exists) copy.delete();
}
