import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { select } from "@/rules/log/selection";
import { useSelection } from "@/state/log/selection";
import { useWatching } from "@/state/video/clips";
import { keepPlaying } from "@/state/video/playback";
import { ClipBar } from "./ClipBar";
import { Picture } from "./Picture";
import { PlayerButton } from "./PlayerButton";
import { SeekBar } from "./SeekBar";
import { Transport } from "./Transport";
import type { Playable } from "./usePlayable";

type Props = Playable & { full?: boolean; onScrubbed?: () => void };

/** The picture with its controls under it, in one row or two. It gives up height before they do. */
export function ReviewPlayer({ full, onScrubbed, ...playable }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useSelection();
  const clip = useWatching((watching) => watching.clip);

  function resize(): void {
    if (full) return navigation.goBack();
    keepPlaying();
    navigation.navigate("VideoFullScreen");
  }

  return (
    <View className={`bg-night ${full ? "flex-1" : "shrink"}`}>
      <View className={full ? "flex-1" : "aspect-video w-full shrink"}>
        <Picture {...playable} />
      </View>
      <View className="flex-row flex-wrap px-1">
        <View className="grow-[4] basis-[308px] flex-row items-center">
          {clip ? (
            <ClipBar {...playable} clip={clip} />
          ) : (
            <SeekBar
              {...playable}
              marks={(tables) => select(tables, selection)}
              onScrubbed={onScrubbed}
            />
          )}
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
