import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { Button } from "@/component/ui/Button";
import { attachVideo, forgetAttachProblem, useAttaching } from "@/state/video/video";
import { AttachBusy, AttachCard, AttachProblem } from "./AttachCard";
import { FileList } from "./FileList";
import type { VideoProblem } from "./useVideoProblem";

/** `children` is shown while nothing is lacking and no video is being attached. */
type Props = { problem: VideoProblem | null; children?: ReactNode };

/** The Video screen's header, and everything to do with attaching. */
export function VideoFrame({ problem, children }: Props): ReactElement {
  const { t } = useTranslation();
  const busy = useAttaching((attaching) => attaching.busy);
  const ready = !busy && problem === null;
  const replaceable = !busy && problem !== "noMatch" && problem !== "none";
  useEffect(() => forgetAttachProblem, []);
  return (
    <PushedScreen
      title={t("home.tile.video")}
      scrolls={!ready}
      action={
        replaceable && (
          <Button
            compact
            tone="outline"
            label={t("video.replace")}
            onPress={() => void attachVideo()}
            testID="video-replace"
          />
        )
      }
    >
      {busy && <AttachBusy />}
      {!busy && problem && <AttachCard problem={problem} />}
      <View className={ready ? "px-4" : ""}>
        <AttachProblem />
      </View>
      {replaceable && !ready && <FileList />}
      {ready && children}
    </PushedScreen>
  );
}
