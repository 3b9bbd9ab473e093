import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { OrderButtons } from "@/component/library/OrderButtons";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { IconButton } from "@/component/ui/IconButton";
import { Pill } from "@/component/ui/Pill";
import { locateCopy } from "@/device/videoFiles";
import { formatClock } from "@/rules/core/time";
import { selectFootage } from "@/rules/video/footage";
import { fileAt, type Reel, type ReelFile } from "@/rules/video/reel";
import { useTables } from "@/state/core/tables";
import { stopWatching } from "@/state/video/clips";
import { seekTo, usePlayback } from "@/state/video/playback";
import { addFiles, removeFile, shiftFile } from "@/state/video/video";
import { colors } from "@/theme/tokens";

function FileRow({ reel, file }: { reel: Reel; file: ReelFile }): ReactElement {
  const { t } = useTranslation();
  const isShown = usePlayback(({ atMs }) => fileAt(reel, atMs) === file);
  const at = reel.files.indexOf(file);
  const name = t("video.file", { number: at + 1 });
  const isGone = locateCopy(file.localUri) === null;
  function show(): void {
    stopWatching();
    seekTo(file.startMs);
  }
  return (
    <View className="flex-row items-center rounded-lg border border-edge bg-white">
      <Tappable
        role="button"
        aria-current={isShown}
        onPress={show}
        className="min-h-12 flex-1 flex-row items-center gap-1 py-1 pl-3 active:opacity-60"
        testID={`video-file-${at + 1}`}
      >
        <View className="flex-1">
          <Text numberOfLines={1} className="text-body font-bold text-ink">
            {file.name ? `${at + 1}. ${file.name}` : name}
          </Text>
          <Text className={`text-caption ${isGone ? "font-bold text-danger" : "text-muted"}`}>
            {isGone
              ? t("video.fileGone", { length: formatClock(file.durationMs) })
              : `${formatClock(file.startMs)} – ${formatClock(file.endMs)}`}
          </Text>
        </View>
        {isShown && <Icon name="play-circle" size={24} color={colors.primary} />}
      </Tappable>
      {reel.files.length > 1 && (
        <OrderButtons
          name={name}
          at={at}
          count={reel.files.length}
          onShift={(shift) => void shiftFile(file.id, shift)}
        />
      )}
      <IconButton
        icon="trash-outline"
        color={colors.danger}
        label={t("video.removeFile", { number: at + 1 })}
        onPress={() => void removeFile(file.id)}
        testID={isShown ? "video-remove-file" : `video-remove-file-${at + 1}`}
      />
    </View>
  );
}

export function AddFilesPill({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      icon="add"
      label={t("video.addFiles")}
      onPress={onPress}
      className="self-start"
      testID="video-add-file"
    />
  );
}

/** The files in the order in which they play. A tap goes to the start of one. */
export function FileList(): ReactElement {
  const reel = useTables(selectFootage);
  return (
    <View className="gap-1.5">
      {reel.files.map((file) => (
        <FileRow key={file.id} reel={reel} file={file} />
      ))}
      <AddFilesPill onPress={() => void addFiles()} />
    </View>
  );
}
