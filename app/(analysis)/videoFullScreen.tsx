import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { ReviewPlayer } from "@/component/video/ReviewPlayer";
import { useVideoProblem } from "@/component/video/useVideoProblem";
import { VideoFrame } from "@/component/video/VideoFrame";
import { keepPlaying } from "@/state/video/playback";

/** Opened for the `playlist`, it closes with the clips. */
type Props = StaticScreenProps<{ playlist: boolean } | undefined>;

/** Not the system's full screen, whose controls know nothing of clips and steps. */
export function VideoFullScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const problem = useVideoProblem();
  useEffect(() => navigation.addListener("beforeRemove", keepPlaying), [navigation]);
  if (problem) return <VideoFrame problem={problem} />;
  return (
    <SafeAreaView className="flex-1 bg-night">
      <StatusBar hidden />
      <ReviewPlayer
        full

        onStop={route.params?.playlist ? navigation.goBack : undefined}
      />
    </SafeAreaView>
  );
}
