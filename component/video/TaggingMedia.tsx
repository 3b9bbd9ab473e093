import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlayback } from "@/state/playback";
import type { MediaLayout } from "./mediaLayout";
import { Picture } from "./Picture";
import { PlayerButton } from "./PlayerButton";
import { Scrubber } from "./Scrubber";
import { SkipButton } from "./Transport";
import type { Playable } from "./usePlayable";

type Props = Playable & { layout: MediaLayout; optionsShown: boolean; onOptions: () => void };

/** The picture of the tagging screen, with its controls under it or beside it. */
export function TaggingMedia({
  layout,
  optionsShown,
  onOptions,
  ...playable
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const speed = usePlayback((playback) => playback.speed);
  const { picture, below, scrubber } = layout;
  return (
    <View className={`flex-1 items-center ${below ? "justify-evenly" : "flex-row-reverse"}`}>
      <View style={picture}>
        <Picture {...playable} />
      </View>
      <View
        className={`flex-row self-stretch ${below ? "px-1" : "flex-1 flex-wrap content-around justify-evenly"}`}
      >
        <PlayerButton
          icon="chevron-back"
          label={t("common.back")}
          onTouch={() => navigation.goBack()}
          testID="back"
        />
        <SkipButton way="back" />
        {below && <Scrubber {...playable} />}
        <SkipButton way="forward" />
        <PlayerButton
          {...(speed === 1 ? { icon: "options" } : { text: t("video.speedShort", { speed }) })}
          tone={optionsShown ? "lit" : "plain"}
          label={t("video.options")}
          onTouch={onOptions}
          testID="video-options"
        />
        {!below && scrubber && (
          <View className="w-full flex-row px-1">
            <Scrubber {...playable} />
          </View>
        )}
      </View>
    </View>
  );
}
