import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { EntryRow } from "@/component/entry/EntryRow";
import { Icon } from "@/component/ui/Icon";
import { periodCode } from "@/i18n/periods";
import { SECOND } from "@/rules/clock/time";
import type { Entry, Period, VideoAttachment } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import type { Squads } from "@/rules/match/squads";
import { selectEntries } from "@/rules/stats/log";
import { nearestMarker } from "@/rules/video/markers";
import { positionOf } from "@/rules/video/video";
import { seekToMoment, usePlayback } from "@/state/playback";
import { useTables } from "@/state/tables";
import { colors } from "@/theme/tokens";

/** For how long after its moment a marker shows as the one that is playing. */
const CURRENT_MS = 3 * SECOND;

type Shared = { video: VideoAttachment; squads: Squads; onNoKickoff: (period: Period) => void };

const Marker = memo(function Marker(props: Shared & { entry: Entry }): ReactElement {
  const { entry, video, squads, onNoKickoff } = props;
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const atMs = positionOf(video, entry);
  const current = usePlayback(
    ({ positionMs }) => atMs !== null && positionMs >= atMs && positionMs < atMs + CURRENT_MS,
  );
  function seek(): void {
    seekToMoment(entry);
    if (atMs === null) onNoKickoff(entry.period);
  }
  return (
    <View className="pb-1">
      <EntryRow
        entry={entry}
        squads={squads}
        caption={periodCode(t, entry.period, format)}
        onPress={seek}
        testID="video-marker"
      >
        {current && (
          <View pointerEvents="none" className="absolute inset-y-0 right-2 justify-center">
            <Icon name="play-circle" size={28} color={colors.primary} />
          </View>
        )}
      </EntryRow>
    </View>
  );
});

export type MarkerListHandle = { showPlayhead(): void };

/** Every entry in match order. However close they lie on the scrubber, each has its own row. */
export function MarkerList({
  ref,
  ...shared
}: Shared & { ref: Ref<MarkerListHandle> }): ReactElement {
  const { t } = useTranslation();
  const entries = useTables(selectEntries);
  const list = useRef<FlashListRef<Entry>>(null);

  function showPlayhead(): void {
    const nearest = nearestMarker(shared.video, entries, usePlayback.getState().positionMs);
    if (nearest) void list.current?.scrollToIndex({ index: nearest.index, viewPosition: 0.3 });
  }
  useImperativeHandle(ref, () => ({ showPlayhead }));

  if (entries.length === 0) {
    return <Text className="p-6 text-center text-body text-muted">{t("video.noMarkers")}</Text>;
  }
  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <Marker entry={item} {...shared} />}
      onLoad={() => usePlayback.getState().positionMs > 0 && showPlayhead()}
    />
  );
}
