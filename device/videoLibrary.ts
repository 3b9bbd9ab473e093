import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import type { Copy } from "@/rules/video/files";
import { deleteCopy, deletePartialCopies, keepCopy } from "./videoFiles";

export { openSettings } from "expo-linking";

/**
 * Has the user choose videos, which the picker copies as they are, with no transcoding. There are
 * none if he cancels. It rejects if one is no video, is only in iCloud, or does not fit on the phone.
 */
export async function pickVideos(): Promise<Copy[] | "denied"> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const copies: Copy[] = [];
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["videos"],
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    for (const asset of assets ?? []) copies.push(await keepCopy(asset));
    return copies;
  } catch (error) {
    for (const { localUri } of copies) deleteCopy(localUri);
    throw error;
  } finally {
    deletePartialCopies();
  }
}
