import { Directory, File, Paths } from "expo-file-system";
import type { ImagePickerAsset } from "expo-image-picker";
import type { Copy } from "@/rules/video/files";

/**
 * Takes over the copy that the picker made. It stays in the cache, which no system backs up, and is
 * known by its name alone, because iOS moves the app's folders when it is updated.
 */
export async function keepCopy({ uri, fileName, duration }: ImagePickerAsset): Promise<Copy> {
  const copy = new File(uri);
  const localUri = `match-${copy.name}`;
  await copy.move(new File(Paths.cache, localUri));
  return { localUri, name: fileName ?? undefined, durationMs: duration ?? 0 };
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

/** Where the picker writes its copy, and leaves what it had written if that fails. */
function pickerFolder(): Directory {
  return new Directory(Paths.cache, "ImagePicker");
}

/** How much of the copy under way has been written. */
export function bytesCopied(): number {
  const folder = pickerFolder();
  return folder.exists ? (folder.size ?? 0) : 0;
}

/** Call only while no copy is under way. The picker makes its folder again when it needs it. */
export function deletePartialCopies(): void {
  try {
    const folder = pickerFolder();
    if (folder.exists) folder.delete();
  } catch {
    // What is left is tried again after the next copy, and at the next start.
  }
}
