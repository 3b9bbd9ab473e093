import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ToastPlace } from "@/component/frame/ToastPlace";
import { stopWatching, useWatching } from "@/state/video/clips";
import { keepPlaying } from "@/state/video/playback";
import { ClipBar, ClipOverlay } from "./ClipBar";
import { Picture } from "./Picture";
import { PlayerButton } from "./PlayerButton";
import { SeekBar } from "./SeekBar";
import { Transport } from "./Transport";

type Props = { full?: boolean; onScrubbed?: () => void; onStop?: () => void };

/** The picture with its controls under it, in one row or two. It gives up height before they do. */
export function ReviewPlayer({ full, onScrubbed, onStop = stopWatching }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clip = useWatching((watching) => watching.clip);

  function resize(): void {
    if (full) return navigation.goBack();
    keepPlaying();
    navigation.navigate("VideoFullScreen");
  }

  return (
    <View className={`bg-night ${full ? "flex-1" : "shrink"}`}>
      <View
        className={full ? "flex-1" : "aspect-video w-full shrink self-center"}
        testID="video-stage"
      >
        <Picture />
        {clip && <ClipOverlay clip={clip} large={full} />}
        {full && (
          <View pointerEvents="box-none" className="absolute left-2 right-14 top-1 h-11">
            <ToastPlace />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap px-1">
        <View className="grow-[4] basis-[308px] flex-row items-center">
          {clip ? <ClipBar clip={clip} onStop={onStop} /> : <SeekBar onScrubbed={onScrubbed} />}
        </View>
        <Transport>
          <PlayerButton
            icon={full ? "contract" : "expand"}
            label={t(full ? "video.leaveFullScreen" : "video.fullScreen")}
            waits
            onTouch={resize}
            testID={full ? "back" : "video-full"}
          />
        </Transport>
      </View>
    </View>
  );
}
