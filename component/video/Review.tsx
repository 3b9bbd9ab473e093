import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { choicesOf } from "@/component/form/ChoiceField";
import { useIsShort } from "@/component/frame/useIsShort";
import { FilterBar } from "@/component/log/filter/FilterBar";
import { Pill } from "@/component/ui/Pill";
import { ScrollView } from "@/component/ui/ScrollView";
import { ViewTabs } from "@/component/ui/ViewTabs";
import type { Period } from "@/rules/core/model";
import { selectSquads } from "@/rules/match/squads";
import { selectFootage, stretchAt, type Footage } from "@/rules/video/footage";
import { periodToSync } from "@/rules/video/missingSync";
import { useTables } from "@/state/core/tables";
import { stopWatching, watchClips } from "@/state/video/clips";
import { readPosition } from "@/state/video/playback";
import { addFiles } from "@/state/video/video";
import { confirmTaggingFromVideo } from "@/state/video/videoClock";
import { colors } from "@/theme/tokens";
import { FileList } from "./FileList";
import { KickoffForm } from "./KickoffForm";
import { MarkerList, type MarkerListHandle } from "./MarkerList";
import { ReviewPlayer } from "./ReviewPlayer";
import type { SyncFieldsHandle } from "./SyncFields";
import { WatchRow } from "./WatchRow";

/** `watch` plays the clips of the selection at once; `sync` opens on a period's kickoff. */
export type Purpose = { watch?: boolean; sync?: Period };

const TABS = ["markers", "kickoffs", "files"] as const;

/** The markers, the files, or the kickoff of a period. */
type Panel = "markers" | "files" | Period;

/** A frame that seems to show a period with no kickoff needs one before anything else. */
function firstPanel(footage: Footage, purpose?: Purpose): Panel {
  if (purpose?.watch && footage.stretches.length > 0) return "markers";
  return purpose?.sync ?? periodToSync(footage, readPosition()) ?? "markers";
}

/** Does what the screen was opened for, once, and holds the panel that shows. */
function usePanel(footage: Footage, purpose?: Purpose): [Panel, (panel: Panel) => void] {
  const navigation = useNavigation();
  const [panel, setPanel] = useState(() => firstPanel(footage, purpose));
  const [seen, setSeen] = useState(purpose);
  const isNew = Boolean(purpose?.watch ?? purpose?.sync);
  if (purpose !== seen) {
    setSeen(purpose);
    if (isNew) setPanel(firstPanel(footage, purpose));
  }
  useEffect(() => {
    if (purpose?.watch) watchClips();
    if (isNew) navigation.replaceParams(undefined);
  }, [navigation, purpose, isNew]);
  return [panel, setPanel];
}

/** The player, and under it (or beside it, in landscape) the markers, kickoffs or files. */
export function Review({ purpose }: { purpose?: Purpose }): ReactElement {
  const footage = useTables(selectFootage);
  const squads = useTables(selectSquads);
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Hidden behind the tagging screen, the markers would still be sorted and redrawn at every tag.
  const focused = useIsFocused();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const [panel, setPanel] = usePanel(footage, purpose);
  const list = useRef<MarkerListHandle>(null);
  const fields = useRef<SyncFieldsHandle>(null);
  // On a tablet the page is too narrow for two columns to give the larger picture.
  const wide = useIsShort();
  const upright = typing ? "h-0 overflow-hidden" : "max-h-[55%]";

  /** A kickoff that has been typed is saved before its field goes. */
  function afterSaving(next: () => void): void {
    if (fields.current) fields.current.saveThen(next);
    else next();
  }

  function showKickoff(period: Period): void {
    if (period === panel) return;
    afterSaving(() => {
      stopWatching();
      setPanel(period);
    });
  }

  function showTab(tab: (typeof TABS)[number]): void {
    if (tab !== "kickoffs") return afterSaving(() => setPanel(tab));
    const atMs = readPosition();
    showKickoff(periodToSync(footage, atMs) ?? stretchAt(footage, atMs)?.period ?? 1);
  }

  async function scout(): Promise<void> {
    if (!(await confirmTaggingFromVideo())) return;
    stopWatching();
    navigation.navigate("VideoScouting", undefined, { pop: true });
    setPanel("markers");
  }

  return (
    <View className={`flex-1 ${wide ? "flex-row pl-4" : "gap-2"}`}>
      <View className={wide ? "min-w-[316px] flex-1 pb-2" : upright}>
        {focused && <ReviewPlayer onScrubbed={() => list.current?.showPlayhead()} />}
      </View>
      <View className="flex-1 gap-1.5 px-4">
        <View className="flex-row items-center gap-3">
          <ViewTabs
            tabs={choicesOf("video-tab", TABS, (tab) => t(`video.${tab}`))}
            chosen={typeof panel === "string" ? panel : "kickoffs"}
            onChoose={showTab}
            className="flex-1"
          />
          <Pill
            icon="football"
            color={colors.primary}
            label={t("video.scout")}
            spoken={t("video.scoutSpoken")}
            onPress={() => afterSaving(() => void scout())}
            testID="video-scout"
          />
        </View>
        {panel === "files" && (
          <ScrollView contentContainerClassName="pb-24">
            <FileList />
          </ScrollView>
        )}
        {typeof panel === "number" && (
          <KickoffForm
            ref={fields}
            footage={footage}
            period={panel}
            onPeriod={showKickoff}
            onAddFile={() => afterSaving(() => void addFiles())}
          />
        )}
        {panel === "markers" && focused && squads && (
          <>
            <View className="-mx-4">
              <FilterBar compact />
            </View>
            <WatchRow />
            <MarkerList ref={list} footage={footage} squads={squads} onUnsynced={setPanel} />
          </>
        )}
      </View>
    </View>
  );
}
