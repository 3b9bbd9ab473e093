import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { Button } from "@/component/ui/Button";
import { useTables } from "@/state/core/tables";
import { selectPausesToAsk, setPausesToAsk } from "@/state/video/videoClock";
import { Scrubber } from "./Scrubber";
import { SpeedButtons, StepButton } from "./Transport";

/** `scrubber` is for a screen with no room for one beside the picture. */
export type FinderProps = { scrubber: boolean };

/** The controls for finding one frame. `children` lies between the steps. */
export function FrameFinder({ scrubber, children }: PropsWithChildren<FinderProps>): ReactElement {
  return (
    <View className="shrink flex-row items-center justify-center gap-1">
      <StepButton way="back" />
      {scrubber && <Scrubber />}
      {children}
      <StepButton way="forward" />
    </View>
  );
}

type Props = FinderProps & { onClose: () => void };

/** The player's lesser controls, which stand in the grid's place while they are open. */
export function PlayerOptions({ scrubber, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const pausesToAsk = useTables(selectPausesToAsk);
  return (
    <View className="flex-1 justify-evenly px-1">
      <FrameFinder scrubber={scrubber} />
      <View className="flex-row justify-evenly">
        <SpeedButtons />
      </View>
      <View className="flex-row items-center gap-2 rounded-lg bg-white pl-2">
        <View className="flex-1">
          <CheckRow
            label={t("video.pausesToAsk")}
            value={pausesToAsk}
            onChange={setPausesToAsk}
            testID="video-pauses"
          />
        </View>
        <Button compact label={t("common.close")} onPress={onClose} testID="video-options-close" />
      </View>
    </View>
  );
}
