import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Pill } from "@/component/ui/Pill";
import type { Period } from "@/rules/core/model";
import { confirmFollowingVideo } from "@/state/videoClock";
import { colors } from "@/theme/tokens";
import { KickoffForm } from "./KickoffForm";
import { MarkerList, type MarkerListHandle } from "./MarkerList";
import { ReviewPlayer } from "./ReviewPlayer";
import type { Footage } from "./useFootage";

/** The markers, or the kickoff of a period. */
export type Panel = "markers" | Period;

type Props = { footage: Footage; firstPanel: Panel };

/** The player, and under it (or beside it, in landscape) the markers or the kickoffs. */
export function Review({ footage: { squads, ...player }, firstPanel }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const [panel, setPanel] = useState(firstPanel);
  const list = useRef<MarkerListHandle>(null);
  const showPlayhead = useCallback(() => list.current?.showPlayhead(), []);
  const wide = width > height;
  const upright = typing ? "h-0 overflow-hidden" : "max-h-[55%]";

  async function scout(): Promise<void> {
    if (!(await confirmFollowingVideo())) return;
    navigation.navigate("VideoScouting");
    setPanel("markers");
  }

  // Hidden behind the tagging desk, the list would still be sorted and redrawn at every tag.
  if (!focused) return null;
  return (
    <View className={`flex-1 gap-2 px-4 ${wide ? "flex-row" : ""}`}>
      <View className={wide ? "flex-1 pb-2" : upright}>
        <ReviewPlayer {...player} onScrubbed={showPlayhead} />
      </View>
      <View className="flex-1 gap-2">
        <View className="flex-row gap-1.5">
          <Pill
            label={t("video.markers")}
            selected={panel === "markers"}
            onPress={() => setPanel("markers")}
            className="shrink grow"
            testID="video-tab-markers"
          />
          <Pill
            label={t("video.kickoffs")}
            selected={panel !== "markers"}
            onPress={() => setPanel(1)}
            className="shrink grow"
            testID="video-tab-kickoffs"
          />
          <Pill
            icon="football"
            color={colors.green}
            label={t("video.scout")}
            spoken={t("video.scoutSpoken")}
            onPress={() => void scout()}
            className="shrink grow"
            testID="video-scout"
          />
        </View>
        {panel === "markers" ? (
          <MarkerList ref={list} video={player.video} squads={squads} onNoKickoff={setPanel} />
        ) : (
          <KickoffForm video={player.video} period={panel} onPeriod={setPanel} />
        )}
      </View>
    </View>
  );
}
