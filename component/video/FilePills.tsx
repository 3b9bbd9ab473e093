import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/component/ui/Pill";
import { formatClock } from "@/rules/core/time";
import { selectFootage } from "@/rules/video/footage";
import { useTables } from "@/state/core/tables";
import { showFile, usePlayback } from "@/state/video/playback";
import { removeFile } from "@/state/video/video";
import { colors } from "@/theme/tokens";

/** A pill for each file if there are several, and one that removes the file shown. For a row. */
export function FilePills(): ReactElement {
  const { t } = useTranslation();
  const { files } = useTables(selectFootage);
  const shownId = usePlayback((playback) => playback.fileId);
  return (
    <>
      {files.length > 1 &&
        files.map(({ id, durationMs }, index) => (
          <Pill
            key={id}
            label={t("video.file", { number: index + 1, length: formatClock(durationMs) })}
            selected={id === shownId}
            onPress={() => showFile(id)}
            testID={`video-file-${index + 1}`}
          />
        ))}
      <Pill
        icon="trash-outline"
        color={colors.danger}
        label={t("video.removeFile")}
        onPress={() => void removeFile(shownId)}
        testID="video-remove-file"
      />
    </>
  );
}
