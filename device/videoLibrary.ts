import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import type { Copy } from "@/rules/video/files";
import { deletePartialCopies, keepCopy } from "./videoFiles";

export { openSettings } from "expo-linking";

/**
 * Has the user choose a video, which the picker copies as it is, with no transcoding. It rejects if
 * the file is no video, is only in iCloud, or does not fit on the phone.
 */
export async function pickVideo(): Promise<Copy | "denied" | "cancelled"> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["videos"] });
    return assets?.[0] ? await keepCopy(assets[0]) : "cancelled";
  } finally {
    deletePartialCopies();
  }
}
