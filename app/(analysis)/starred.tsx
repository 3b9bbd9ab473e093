import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { StarredRow } from "@/component/video/StarredRow";
import type { Entry } from "@/rules/core/model";
import { select } from "@/rules/log/selection";
import { selectSquads } from "@/rules/match/squads";
import { frameOf, selectFootage } from "@/rules/video/footage";
import { PLAYLIST } from "@/rules/video/playlist";
import { useTables } from "@/state/core/tables";
import { explainAbsence, selectClips, stopWatching, watchClips } from "@/state/video/clips";

/** The playlist: the starred entries, their lines of text, and the way to play them full screen. */
export function StarredScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const squads = useTables(selectSquads);
  const footage = useTables(selectFootage);
  const entries = useTables((tables) => select(tables, PLAYLIST));
  const count = useTables((tables) => selectClips(tables, PLAYLIST).length);
  const unsynced = entries.find((entry) => frameOf(footage, entry) === "unsynced");
  useFocusEffect(stopWatching);

  function sync({ period }: Entry): void {
    navigation.navigate("Video", { sync: period }, { pop: true });
  }

  function play(first?: Entry): void {
    Keyboard.dismiss();
    if (watchClips(PLAYLIST, first)) navigation.navigate("VideoFullScreen", { playlist: true });
    else if (first && frameOf(footage, first) === "unsynced") sync(first);
    else if (first) explainAbsence(first);
  }

  const footer = (
    <View className="flex-row gap-2 px-4 py-2">
      {unsynced && (
        <Button
          grow
          tone={count > 0 ? "outline" : "primary"}
          label={t(footage.files.length > 0 ? "video.playlist.sync" : "video.attach")}
          onPress={() => sync(unsynced)}
          testID="starred-sync"
        />
      )}
      {count > 0 && (
        <Button
          grow
          label={t("video.watch", { count })}
          onPress={() => play()}
          testID="starred-play"
        />
      )}
    </View>
  );
  return (
    <PushedScreen title={t("common.star.filter")} footer={footer}>
      {entries.length === 0 && (
        <EmptyState
          icon="star-outline"
          title={t("video.playlist.empty")}
          hint={t("video.playlist.emptyHint")}
        />
      )}
      <View className="gap-2.5">
        {squads &&
          entries.map((entry) => (
            <StarredRow key={entry.id} entry={entry} squads={squads} onPlay={() => play(entry)} />
          ))}
      </View>
    </PushedScreen>
  );
}
