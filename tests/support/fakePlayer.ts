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
  private soughtMs = 0;
  private rate = 1;
  private readonly events = new EventEmitter();

  constructor() {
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
    this.events.emit("playingChange", { isPlaying: (this.playing = false) });
  }

  get currentTime() {
    return this.positionMs / 1000;
  }

  /** Android's player truncates to a millisecond; the one on iOS is finer than that. */
  set currentTime(seconds: number) {
    this.soughtMs = (Platform.OS === "android" ? Math.trunc : Math.round)(seconds * 1000);
    if (!this.slowToSeek) this.finishSeeking();
  }

  finishSeeking() {
    this.seekTo(this.soughtMs);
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

  /** Plays on to `ms`, and reports it if time events were asked for. */
  playTo(ms: number) {
    this.positionMs = ms;
    if (this.timeUpdateEventInterval > 0) {
      this.events.emit("timeUpdate", { currentTime: this.currentTime });
    }
  }
}
