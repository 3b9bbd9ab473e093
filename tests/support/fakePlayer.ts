import { EventEmitter } from "node:events";
import { Platform } from "react-native";
import type { Playback } from "@/device/videoPlayer";

/**
 * A player with a settable position and `seekTo(ms)`. It also has the part of expo-video's player
 * that the app uses, in seconds, so that it can stand in for that one under the screens.
 */
export class FakePlayer implements Playback {
  /** The one that the app made last. */
  static latest: FakePlayer;

  positionMs = 0;
  playing = false;
  status = "loading";
  timeUpdateEventInterval = 0;
  /** Set it to have a seek take effect only at `finishSeeking`, as on a phone. */
  slowToSeek = false;
  /** How often the position has been asked for, which on Android waits for the UI thread. */
  reads = 0;
  /** Android's player still means to play at the end of its file, and does after a seek. */
  private resumes = false;
  private soughtMs = 0;
  private rate = 1;
  private readonly events = new EventEmitter();

  constructor(readonly uri = "") {
    FakePlayer.latest = this;
  }

  position() {
    return this.positionMs;
  }

  seekTo(ms: number) {
    this.positionMs = ms;
  }

  play() {
    this.events.emit("playingChange", { isPlaying: (this.playing = true) });
  }

  pause() {
    this.resumes = false;
    this.events.emit("playingChange", { isPlaying: (this.playing = false) });
  }

  get currentTime() {
    this.reads += 1;
    return this.positionMs / 1000;
  }

  /** Android's player truncates to a millisecond; the one on iOS is finer than that. */
  set currentTime(seconds: number) {
    this.soughtMs = (Platform.OS === "android" ? Math.trunc : Math.round)(seconds * 1000);
    if (!this.slowToSeek) this.finishSeeking();
  }

  finishSeeking() {
    this.seekTo(this.soughtMs);
    if (this.resumes) this.play();
  }

  get playbackRate() {
    return this.rate;
  }

  /** On iOS, setting the rate starts the player. */
  set playbackRate(rate: number) {
    this.rate = rate;
    if (Platform.OS === "ios") this.play();
  }

  addListener(name: string, listener: (payload: unknown) => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  finishLoading(status: "readyToPlay" | "error" = "readyToPlay") {
    this.events.emit("statusChange", { status: (this.status = status) });
  }

  /** Plays on to `ms`, and reports where it set out from and where it got to, if asked to. */
  playTo(ms: number) {
    const [fromMs, soughtMs] = [this.positionMs, this.soughtMs];
    this.report(fromMs);
    if (this.soughtMs === soughtMs) this.report((this.positionMs = ms));
  }

  /** Plays on to the end of its file, at `ms`, and stops as each phone's player does. */
  playToEnd(ms: number) {
    this.report(this.positionMs);
    this.positionMs = ms;
    this.playing = false;
    this.resumes = Platform.OS === "android";
    const events = [["playingChange", { isPlaying: false }], ["playToEnd"]] as const;
    for (const [name, payload] of this.resumes ? events.toReversed() : events) {
      if (name === "playToEnd" || !this.playing) this.events.emit(name, payload);
    }
  }

  private report(ms: number) {
    if (this.timeUpdateEventInterval > 0)
      this.events.emit("timeUpdate", { currentTime: ms / 1000 });
  }
}
