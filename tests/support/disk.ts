import type { KeyValueStore } from "@/storage/keyValue";

export const PLATFORMS = ["ios", "android", "browser"] as const;
export type Platform = (typeof PLATFORMS)[number];

/** iOS keeps a value up to this length in its manifest, and a longer one in a file of its own. */
const IOS_INLINE = 1024;
const ANDROID_READ_BYTES = 2 * 1024 * 1024;
const CAPACITY = { ios: Infinity, android: 6 * 1024 * 1024, browser: 5_200_000 };

/**
 * What AsyncStorage does to the disk on each platform, one step at a time. It is a model built from
 * the library's source and its bug reports, not the library itself.
 */
export class Disk {
  readonly platform: Platform;
  /** In bytes on phones, and in characters in the browser. */
  capacity: number;
  /** Keys whose reads fail. */
  unreadable = new Set<string>();
  /** Runs before each write, to hold it up or to make it fail. */
  beforeWrite: (key: string) => unknown = () => undefined;
  /** Runs after each write, to make it report a failure although it reached the disk. */
  afterWrite: (key: string) => unknown = () => undefined;
  /** Whether the last run was cut short. */
  killed = false;
  /** `null` stands for a value that is in `files`. */
  private manifest = new Map<string, string | null>();
  private files = new Map<string, string>();

  constructor(platform: Platform, values: Record<string, string> = {}) {
    this.platform = platform;
    this.capacity = CAPACITY[platform];
    for (const [key, value] of Object.entries(values)) this.set(key, value);
  }

  copy() {
    const copy = new Disk(this.platform);
    copy.manifest = new Map(this.manifest);
    copy.files = new Map(this.files);
    return copy;
  }

  set(key: string, value: string) {
    for (const step of this.stepsOf(key, value)) step();
  }

  get(key: string) {
    const inManifest = this.manifest.get(key);
    return (inManifest === null ? this.files.get(key) : inManifest) ?? null;
  }

  values(): Record<string, string> {
    const entries = [...this.manifest.keys()].map((key) => [key, this.get(key)]);
    return Object.fromEntries(entries.filter(([, value]) => value !== null));
  }

  used(values = this.values()) {
    return Object.values(values).reduce((sum, value) => sum + this.sizeOf(value), 0);
  }

  /** The store of one run of the app, which is killed just before it takes step `killAt`. */
  run(killAt = Infinity): KeyValueStore {
    let taken = 0;
    this.killed = false;
    return {
      getItem: async (key) => {
        const value = this.get(key);
        const tooBig = this.platform === "android" && this.sizeOf(value ?? "") > ANDROID_READ_BYTES;
        if (tooBig) throw new Error("Row too big to fit into CursorWindow");
        if (this.unreadable.has(key)) throw new Error("Failed to read storage file");
        return value;
      },
      setItem: async (key, value) => {
        await this.beforeWrite(key);
        if (this.used({ ...this.values(), [key]: value }) > this.capacity) {
          throw new Error("Database or disk is full");
        }
        for (const step of this.stepsOf(key, value)) {
          this.killed ||= taken === killAt;
          if (this.killed) throw new Error("Killed");
          taken += 1;
          step();
        }
        await this.afterWrite(key);
      },
    };
  }

  private sizeOf(value: string) {
    return this.platform === "browser" ? value.length : Buffer.byteLength(value);
  }

  /** Each step is atomic, and a kill can fall between any two. */
  private stepsOf(key: string, value: string): (() => unknown)[] {
    const inline = () => this.manifest.set(key, value);
    if (this.platform !== "ios") return [inline];
    const filed = this.manifest.get(key) === null;
    if (value.length <= IOS_INLINE)
      return filed ? [() => this.files.delete(key), inline] : [inline];
    const file = () => this.files.set(key, value);
    return filed ? [file] : [file, () => this.manifest.set(key, null)];
  }
}
