import { act, fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import type { Tables, VideoAttachment } from "@/rules/core/model";
import { whenWritten } from "@/state/core/tables";
import { FakePlayer } from "./fakePlayer";
import { emptyMatch } from "./matches";
import { launch, stored, tap } from "./phone";
import { framesOf, timesOf, withVideo } from "./video";

export const cached = (name: string) => new File(Paths.cache, name);

/** Has the newest player finish loading, unless it has. */
export async function loaded() {
  if (FakePlayer.latest.status === "loading")
    await act(async () => FakePlayer.latest.finishLoading());
}

/** Starts the app on a match with a video, whose copies are there unless their names say "purged". */
export async function launchWithVideo(
  fields?: Partial<VideoAttachment>,
  match: Tables = emptyMatch(),
) {
  const tables = withVideo(match, fields);
  for (const { localUri } of tables.videos[0]!.files) {
    if (!localUri.includes("purged")) cached(localUri).create({ overwrite: true });
  }
  await launch(tables);
  return tables;
}

export async function openVideo(...video: Parameters<typeof launchWithVideo>) {
  const tables = await launchWithVideo(...video);
  await tap("open-video");
  return tables;
}

/** Plays on to a time of the file that is showing. */
export async function playTo(ms: number) {
  await loaded();
  await act(async () => FakePlayer.latest.playTo(ms));
  await loaded();
}

export async function playToEnd(ms: number) {
  await loaded();
  await act(async () => FakePlayer.latest.playToEnd(ms));
  await loaded();
}

/** The name of the copy that is showing, the time in it, and whether it plays. */
export async function showing() {
  await loaded();
  const { uri, positionMs, playing } = FakePlayer.latest;
  return [uri.split("/").at(-1), positionMs, playing];
}

export function type(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

/** Answers the dialog, whose buttons come after those of a form under it. */
export async function answer(testId: "confirm" | "cancel") {
  await screen.findByTestId("cancel");
  await act(async () => fireEvent.press(screen.getAllByTestId(testId).at(-1)!));
}

export async function saved() {
  await act(whenWritten);
  return stored();
}

/** For each stored event: its period, its time, and the file and time that its marker seeks to. */
export async function record() {
  const tables = await saved();
  const frames = framesOf(tables);
  return timesOf(tables).map((time, at) => {
    const frame = frames[at];
    return typeof frame === "object" ? [...time, frame.fileId, frame.atMs] : [...time, frame];
  });
}
