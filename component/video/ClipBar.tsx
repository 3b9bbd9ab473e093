import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Entry } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { formatMinute } from "@/rules/core/time";
import { selectSquads } from "@/rules/match/squads";
import { clipWith, entryAt, type Clip } from "@/rules/video/clips";
import { selectFootage } from "@/rules/video/footage";
import { useTables } from "@/state/core/tables";
import { toggleStar } from "@/state/tagging/stars";
import { goToClip, selectClips, toggleRepeat, useWatching } from "@/state/video/clips";
import { usePlayback } from "@/state/video/playback";
import { colors } from "@/theme/tokens";
import { PlayerButton } from "./PlayerButton";

type Props = { clip: Clip };

function useEntryAtPlayhead(clip: Clip): Entry {
  const footage = useTables(selectFootage);
  return usePlayback(({ atMs }) => entryAt(footage, clip, atMs));
}

/** Which clip this is, and the entry at the playhead, which a tap opens for correction. */
function Caption({ clip }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useWatching((watching) => watching.selection);
  const tables = useTables();
  const clips = selectClips(tables, selection);
  const squads = required(selectSquads(tables));
  const entry = useEntryAtPlayhead(clip);
  const listed = clipWith(clips, entry.id);
  const number = listed && clips.indexOf(listed) + 1;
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
          >{`${number ?? "–"}/${clips.length}`}</Text>
          {` ${entryTitle(t, entry, tables.actionTypes)}`}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.1} className="text-fine text-white">
          {`${formatMinute(entry, selectFormat(tables))} ${entryDetail(t, entry, squads)}`}
        </Text>
      </View>
      <Icon name="pencil" size={16} color={colors.sky} />
    </Tappable>
  );
}

/** Over the picture: the star of the entry at the playhead, and its line of text. */
export function ClipOverlay({ clip, large }: Props & { large?: boolean }): ReactElement {
  const { t } = useTranslation();
  const entry = useEntryAtPlayhead(clip);
  return (
    <>
      {entry.caption && (
        <View pointerEvents="none" className="absolute inset-x-3 bottom-2 items-center">
          <Text
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            className={`rounded-lg bg-black/70 px-3 py-1 text-center font-semibold text-white ${large ? "text-card" : "text-caption"}`}
            testID="clip-line"
          >
            {entry.caption}
          </Text>
        </View>
      )}
      <View className="absolute right-1 top-1">
        <PlayerButton
          icon={entry.starred ? "star" : "star-outline"}
          tone={entry.starred ? "stopped" : "plain"}
          label={t(entry.starred ? "common.star.remove" : "common.star.add")}
          waits
          onTouch={() => toggleStar(entry.id)}
          testID="clip-star"
        />
      </View>
    </>
  );
}

/** The controls of the clips being watched, to go in a row. */
export function ClipBar({ clip, onStop }: Props & { onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const repeats = useWatching((watching) => watching.repeats);
  return (
    <>
      <Caption clip={clip} />
      {(["previous", "next"] as const).map((way) => (
        <PlayerButton
          key={way}
          icon={way === "next" ? "play-skip-forward" : "play-skip-back"}
          label={t(`video.${way}Clip`)}
          repeats
          onTouch={() => goToClip(way)}
          testID={`clip-${way}`}
        />
      ))}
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
        waits
        onTouch={onStop}
        testID="clip-stop"
      />
    </>
  );
}
