import type { ImagePickerAsset } from "expo-image-picker";
import { SECOND } from "@/rules/core/time";
import type { Copy } from "@/rules/video/files";

/** A browser's picker gives a `blob:` address, which lives only as long as the page. */
const alive = new Set<string>();

/** Here the picker counts in seconds. */
export async function keepCopy({ uri, fileName, duration }: ImagePickerAsset): Promise<Copy> {
  alive.add(uri);
  return { localUri: uri, name: fileName ?? undefined, durationMs: (duration ?? 0) * SECOND };
}

export function locateCopy(localUri: string): string | null {
  return alive.has(localUri) ? localUri : null;
}

export function deleteCopy(localUri: string): void {
  alive.delete(localUri);
  URL.revokeObjectURL(localUri);
}

/** A browser plays the file where it is, and copies nothing. */
export function bytesCopied(): number {
  return 0;
}

export function deletePartialCopies(): void {}
