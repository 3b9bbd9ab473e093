import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlayback } from "@/state/video/playback";
import { TOUCH } from "@/theme/tokens";
import type { MediaLayout } from "./mediaLayout";
import { Picture } from "./Picture";
import { PlayerButton } from "./PlayerButton";
import { Scrubber } from "./Scrubber";
import { SkipButton } from "./Transport";

type Props = { layout: MediaLayout; optionsShown: boolean; onOptions: () => void };

/** The picture of the tagging screen, with its controls under it or beside it. */
export function TaggingMedia({ layout, optionsShown, onOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const speed = usePlayback((playback) => playback.speed);
  const { picture, columns, scrubber } = layout;
  const below = columns === null;
  const back = (
    <PlayerButton
      icon="arrow-back"
      label={t("common.back")}
      waits
      onTouch={() => navigation.goBack()}
      testID="back"
    />
  );
  return (
    <View className={`flex-1 items-center ${below ? "justify-evenly" : "flex-row"}`}>
      <View style={picture}>
        <Picture />
      </View>
      <View className={`self-stretch ${below ? "px-1" : "flex-1 items-end justify-evenly"}`}>
        {/* At the right edge, which a toast over the picture leaves free. */}
        <View className="flex-row flex-wrap" style={!below && { width: columns * TOUCH }}>
          {below && back}
          <SkipButton way="back" />
          {below && <Scrubber />}
          <SkipButton way="forward" />
          <PlayerButton
            {...(speed === 1 ? { icon: "options" } : { text: t("video.speedShort", { speed }) })}
            tone={optionsShown ? "lit" : "plain"}
            label={t("video.options")}
            onTouch={onOptions}
            testID="video-options"
          />
          {!below && back}
        </View>
        {!below && scrubber && (
          <View className="w-full flex-row px-1">
            <Scrubber />
          </View>
        )}
      </View>
    </View>
  );
}
