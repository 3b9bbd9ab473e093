import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import type { VideoFile } from "@/rules/video/video";
import { keepCopy } from "./videoFiles";

export { openSettings } from "expo-linking";

/**
 * Has the user choose a video, which the picker copies as it is, with no transcoding. It rejects if
 * the file is no video, is only in iCloud, or does not fit on the phone.
 */
export async function pickVideo(): Promise<VideoFile | "denied" | "cancelled"> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["videos"] });
  return assets?.[0] ? keepCopy(assets[0]) : "cancelled";
}
