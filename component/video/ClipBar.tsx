import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { formatMinute } from "@/rules/core/time";
import type { Clip } from "@/rules/video/clips";
import { nearestMarker } from "@/rules/video/markers";
import { useTables } from "@/state/core/tables";
import { useSelection } from "@/state/log/selection";
import {
  goToClip,
  selectClips,
  stopWatching,
  toggleRepeat,
  useWatching,
} from "@/state/video/clips";
import { usePlayback } from "@/state/video/playback";
import { colors } from "@/theme/tokens";
import { PlayerButton } from "./PlayerButton";
import type { Playable } from "./usePlayable";

type Props = Pick<Playable, "footage" | "squads"> & { clip: Clip };

/** Which clip this is, and the entry at the playhead, which a tap opens for correction. */
function Caption({ clip, footage, squads }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useSelection();
  const clips = useTables((tables) => selectClips(tables, selection));
  const actions = useTables((tables) => tables.actionTypes);
  const nearest = usePlayback((spot) => nearestMarker(footage, clip.entries, spot)?.index);
  const entry = clip.entries[nearest ?? 0] ?? clip.entries[0];
  const number = clips.findIndex(({ entries }) => entries[0].id === clip.entries[0].id) + 1;
  return (
    <Tappable
      role="button"
      accessibilityHint={t("video.correct")}
      onPress={() => navigation.navigate("EntryEditor", { entryId: entry.id })}
      className="h-11 flex-1 flex-row items-center gap-1 px-1 active:opacity-60"
      testID="clip-edit"
    >
      <View className="shrink">
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="text-caption font-bold text-white"
        >
          <Text
            className="text-sky"
            testID="clip-number"
          >{`${number || "–"}/${clips.length}`}</Text>
          {` ${entryTitle(t, entry, actions)}`}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.1} className="text-fine text-white">
          {`${formatMinute(entry, footage.format)} ${entryDetail(t, entry, squads)}`}
        </Text>
      </View>
      <Icon name="pencil" size={16} color={colors.sky} />
    </Tappable>
  );
}

/** The controls of the clips being watched, to go in a row. */
export function ClipBar(props: Props): ReactElement {
  const { t } = useTranslation();
  const repeats = useWatching((watching) => watching.repeats);
  return (
    <>
      <Caption {...props} />
      <PlayerButton
        icon="play-skip-back"
        label={t("video.previousClip")}
        repeats
        onTouch={() => goToClip("previous")}
        testID="clip-previous"
      />
      <PlayerButton
        icon="play-skip-forward"
        label={t("video.nextClip")}
        repeats
        onTouch={() => goToClip("next")}
        testID="clip-next"
      />
      <PlayerButton
        icon="repeat"
        text={repeats ? "1" : undefined}
        tone={repeats ? "lit" : "plain"}
        label={t(repeats ? "video.stopRepeating" : "video.repeat")}
        onTouch={toggleRepeat}
        testID="clip-repeat"
      />
      <PlayerButton
        icon="close"
        label={t("video.stopClips")}
        onTouch={stopWatching}
        testID="clip-stop"
      />
    </>
  );
}
