import { act, screen } from "@testing-library/react-native";
import { changeMatch } from "@/rules/core/currentMatch";
import { MINUTE } from "@/rules/core/time";
import { FakePlayer } from "./support/fakePlayer";
import { after, emptyMatch } from "./support/matches";
import { tap } from "./support/phone";
import { tagged } from "./support/tagged";
import { chapters, kickoff, videoFile } from "./support/video";
import {
  launchWithVideo,
  loaded,
  openVideo,
  playTo,
  playToEnd,
  record,
  saved,
  showing,
  type,
} from "./support/videoPhone";

const foul = { side: "home", number: 10, actionTypeId: "foul" } as const;
const fouls = (...seconds: number[]) =>
  tagged(emptyMatch(), ...seconds.map((second) => ({ ...foul, clockMs: second * 1000 })));
const caption = () => screen.getByTestId("clip-edit");

const clocks = { date: Date.now, uptime: performance.now };
afterEach(() => {
  Date.now = clocks.date;
  performance.now = clocks.uptime;
});

test("a team's clips play in order across two files, though the player is slow to seek", async () => {
  await openVideo(
    {
      files: [videoFile(1, { durationMs: 162_000 }), videoFile(2)],
      syncs: [kickoff(1, 60_000), kickoff(2, 0, 2)],
      leftAt: { fileId: 1, atMs: 150_000 },
    },
    tagged(
      emptyMatch(),
      { ...foul, clockMs: 20_000 },
      { ...foul, side: "away", clockMs: 50_000 },
      { ...foul, clockMs: 100_000 },
      { ...foul, period: 2, clockMs: 30_000 },
    ),
  );
  await playTo(150_000);
  const first = FakePlayer.latest;
  await tap("video-speed", "video-speed-0.5");
  expect(first.playing).toBe(false);

  // A seek is waited for only so long, so time stands still meanwhile.
  const since = performance.now();
  performance.now = () => since;
  first.slowToSeek = true;
  await tap("filter-home", "video-watch");
  await playTo(150_200);
  first.finishSeeking();
  first.slowToSeek = false;
  await playTo(82_900);
  expect(first).toMatchObject({ positionMs: 82_900, playing: true, playbackRate: 0.5 });
  await playTo(83_000);
  expect(await showing()).toEqual(["match-1.mp4", 155_000, true]);

  await playToEnd(161_960);
  expect(await showing()).toEqual(["match-2.mp4", 25_000, true]);
  expect(FakePlayer.latest.playbackRate).toBe(0.5);
  expect(screen.getByTestId("clip-number")).toHaveTextContent("3/3");

  await tap("clip-repeat");
  await playTo(33_100);
  expect(await showing()).toEqual(["match-2.mp4", 25_000, true]);
  await tap("clip-repeat");
  await playTo(33_100);
  expect(FakePlayer.latest.playing).toBe(false);

  await tap("back");
  expect((await saved()).videos[0]?.leftAt).toEqual({ fileId: 1, atMs: 150_000 });
});

test("a clip that crosses two files plays through, and repeats from the first", async () => {
  await openVideo({ files: chapters(2) }, fouls(661, 800));
  await tap("video-watch", "clip-repeat");
  expect(await showing()).toEqual(["match-1.mp4", 716_000, true]);
  await playToEnd(720_000);
  await playTo(3900);
  expect(await showing()).toEqual(["match-2.mp4", 3900, true]);
  expect(screen.getByTestId("clip-number")).toHaveTextContent("1/2");
  await playTo(4000);
  expect(await showing()).toEqual(["match-1.mp4", 716_000, true]);
});

test.each([
  ["✕ and Continue tagging", ["clip-stop", "back", "open-match"]],
  ["Back and Continue tagging", ["back", "open-match"]],
  ["Scout", ["video-scout"]],
])("after clips, %s goes on from where tagging stopped", async (_, way) => {
  await openVideo(
    {
      files: chapters(),
      syncs: [kickoff(1, MINUTE), kickoff(2, MINUTE, 5)],
      leftAt: { fileId: 7, atMs: 0 },
    },
    fouls(592),
  );
  await tap("video-scout");
  await playTo(320_000);
  await tap("cell-1-1", "sheet-close", "back", "video-watch");
  const before = await record();
  await playTo(648_000);
  await tap(...way);
  expect(await showing()).toEqual(["match-7.mp4", 320_000, false]);
  expect(screen.getByTestId("clock")).toHaveTextContent("28:20");
  expect(await record()).toEqual(before);
});

describe("a playing clip that is corrected", () => {
  async function correct(...filters: string[]) {
    await openVideo({}, fouls(20, 100, 200));
    await tap(...filters, "video-watch", "clip-next");
    await playTo(158_000);
    await tap("clip-edit");
  }

  test("shows its new player, though the filter no longer has him", async () => {
    await correct("filter-player", "player-home-10");
    await tap("entry-player", "player-home-7", "confirm");
    await screen.findByTestId("clip-edit");
    expect(caption()).toHaveTextContent(/FRA 7 Griezmann/);
    expect(await showing()).toEqual(["match-1.mp4", 158_000, false]);
    await tap("clip-next");
    expect(await showing()).toEqual(["match-1.mp4", 255_000, true]);
  });

  test("goes to its new time", async () => {
    await correct();
    type("entry-time", "5:00");
    await tap("confirm");
    await screen.findByTestId("clip-edit");
    expect(caption()).toHaveTextContent(/3\/3 Foul5′/);
    expect(await showing()).toEqual(["match-1.mp4", 355_000, false]);
  });

  test("gives way to the next once it is deleted", async () => {
    await correct();
    await tap("entry-delete");
    await screen.findByTestId("clip-edit");
    expect(caption()).toHaveTextContent(/2\/2 Foul4′/);
    expect(await showing()).toEqual(["match-1.mp4", 255_000, false]);
    expect(await record()).toEqual([
      [1, 20_000, 1, 80_000],
      [1, 200_000, 1, 260_000],
    ]);
  });
});

test("a playing clip is starred and unstarred without leaving its frame", async () => {
  await openVideo({}, fouls(100));
  await tap("video-watch");
  await playTo(158_000);
  await tap("clip-star");
  expect((await saved()).events[0]?.starred).toBe(true);
  await tap("clip-star");
  expect((await saved()).events[0]?.starred).toBeUndefined();
  expect(await showing()).toEqual(["match-1.mp4", 158_000, true]);
});

test("six moments starred live play in turn, full screen, two taps from Home", async () => {
  let now = Date.now();
  Date.now = performance.now = () => now;
  const running = { status: "live", runningSince: now } as const;
  await launchWithVideo(
    { files: chapters(), leftAt: { fileId: 1, atMs: 5000 } },
    after(emptyMatch(), (tables) => changeMatch(tables, running)),
  );
  await tap("tab-scouting");
  for (let star = 0; star < 6; star++) {
    now += 5 * MINUTE;
    await tap("quick-star");
  }
  await tap("tab-home", "open-starred");
  await act(async () =>
    screen.getAllByTestId("starred-line")[1]!.props.onChangeText(" Press higher "),
  );
  await tap("starred-play");
  for (let star = 1; star <= 6; star++) {
    const fromMs = MINUTE + star * 5 * MINUTE - 15_000;
    const [file, atMs] = [Math.floor(fromMs / 720_000) + 1, fromMs % 720_000];
    expect(await showing()).toEqual([`match-${file}.mp4`, atMs, true]);
    expect(screen.queryByTestId("clip-line")?.props.children).toBe(
      star === 2 ? "Press higher" : undefined,
    );
    await playTo(atMs + 18_000);
  }
  expect(FakePlayer.latest.playing).toBe(false);
  await tap("clip-stop", "back", "open-video");
  await loaded();
  expect(await showing()).toEqual(["match-1.mp4", 5000, false]);
});
