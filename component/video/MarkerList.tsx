import { useNavigation } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EntryRow } from "@/component/log/EntryRow";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { Icon } from "@/component/ui/Icon";
import { IconButton } from "@/component/ui/IconButton";
import { List } from "@/component/ui/List";
import type { Entry, Period } from "@/rules/core/model";
import { SECOND } from "@/rules/core/time";
import { isNarrowed, select } from "@/rules/log/selection";
import type { Squads } from "@/rules/match/squads";
import { frameOf, type Footage } from "@/rules/video/footage";
import { nearestMarker } from "@/rules/video/markers";
import { useTables } from "@/state/core/tables";
import { useSelection } from "@/state/log/selection";
import { showEntry, useWatching } from "@/state/video/clips";
import { readPosition, usePlayback } from "@/state/video/playback";
import { colors } from "@/theme/tokens";

/** For how long after its moment a marker shows as the one that is playing. */
const CURRENT_MS = 3 * SECOND;
const MOST_SCROLLS = 5;

type Shared = { footage: Footage; squads: Squads; onUnsynced: (period: Period) => void };

const Marker = memo(function Marker(props: Shared & { entry: Entry }): ReactElement {
  const { entry, footage, squads, onUnsynced } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const frame = frameOf(footage, entry);
  const current = usePlayback(
    ({ atMs }) => typeof frame !== "string" && atMs >= frame && atMs < frame + CURRENT_MS,
  );
  const watched = useWatching(({ clip }) => clip?.entries.includes(entry));
  function show(): void {
    showEntry(entry);
    if (frame === "unsynced") onUnsynced(entry.period);
  }
  return (
    <View style={styles.row}>
      <EntryRow
        entry={entry}
        squads={squads}
        caption={
          typeof frame === "string"
            ? t(frame === "unsynced" ? "video.notSynced" : "video.notInVideo")
            : undefined
        }
        onPress={show}
        testID="video-marker"
      >
        <View style={styles.end}>
          {(watched ?? current) && <Icon name="play-circle" size={28} color={colors.primary} />}
          <IconButton
            icon="pencil"
            color={colors.blue}
            label={t("video.correct")}
            onPress={() => navigation.navigate("EntryEditor", { entryId: entry.id })}
            testID="video-marker-edit"
          />
        </View>
      </EntryRow>
    </View>
  );
});

export type MarkerListHandle = { showPlayhead(): void };
type Props = Shared & { ref: Ref<MarkerListHandle> };

/** The selected entries in match order. However close they lie, each has its own row. */
export function MarkerList({ ref, ...shared }: Props): ReactElement {
  const { t } = useTranslation();
  const selection = useSelection();
  const entries = useTables((tables) => select(tables, selection));
  const watched = useWatching(({ clip }) => clip?.entries[0]);
  const list = useRef<FlashListRef<Entry>>(null);

  async function scrollToRow(index: number): Promise<void> {
    // A scroll goes by the rows' mean height, which shifts as it has more of them measured.
    for (let tries = 1; tries <= MOST_SCROLLS; tries += 1) {
      await list.current?.scrollToIndex({ index, viewPosition: 0.3 });
      const shown = list.current?.computeVisibleIndices();
      if (!shown || (tries > 1 && shown.startIndex <= index && index < shown.endIndex - 1)) return;
    }
  }

  function showPlayhead(): void {
    const nearest = nearestMarker(shared.footage, entries, readPosition());
    if (nearest) void scrollToRow(nearest.index);
  }
  useImperativeHandle(ref, () => ({ showPlayhead }));

  useEffect(() => {
    if (watched) list.current?.scrollToItem({ item: watched });
  }, [watched]);

  if (entries.length === 0) {
    return <EmptyNote text={t(isNarrowed(selection) ? "video.noneSelected" : "video.noMarkers")} />;
  }
  return (
    <List
      ref={list}
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <Marker entry={item} {...shared} />}
      onLoad={() => readPosition() > 0 && showPlayhead()}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 4 },
  end: { flexDirection: "row", alignItems: "center" },
});
