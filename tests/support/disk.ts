import type { KeyValueStore } from "@/storage/keyValue";

export const PLATFORMS = ["ios", "android", "browser"] as const;
export type Platform = (typeof PLATFORMS)[number];

/** iOS keeps a value up to this length in its manifest, and a longer one in a file of its own. */
const IOS_INLINE = 1024;
const ANDROID_READ_BYTES = 2 * 1024 * 1024;
const CAPACITY = { ios: Infinity, android: 6 * 1024 * 1024, browser: 5_200_000 };

/** A step is atomic, and a kill can fall between any two. */
type Step = (dropped: Set<string>) => unknown;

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
  /** Runs before each write or removal, to hold it up or to make it fail. */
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
    copy.capacity = this.capacity;
    copy.manifest = new Map(this.manifest);
    copy.files = new Map(this.files);
    return copy;
  }

  set(key: string, value: string) {
    for (const step of this.stepsOf(key, value)) step(new Set());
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

  /** Leaves no room at all. */
  fill() {
    this.capacity = this.used();
  }

  /** The store of one run of the app, which is killed just before it takes step `killAt`. */
  run(killAt = Infinity): KeyValueStore {
    let taken = 0;
    /** iOS forgets a key whose file it failed to read, and saves that with its next manifest. */
    const dropped = new Set<string>();
    const take = async (key: string, steps: Step[]) => {
      for (const step of steps) {
        this.killed ||= taken === killAt;
        if (this.killed) throw new Error("Killed");
        taken += 1;
        step(dropped);
      }
      await this.afterWrite(key);
    };
    this.killed = false;
    return {
      getAllKeys: async () => [...this.manifest.keys()].filter((key) => !dropped.has(key)),
      getItem: async (key) => {
        const value = dropped.has(key) ? null : this.get(key);
        const tooBig = this.platform === "android" && this.sizeOf(value ?? "") > ANDROID_READ_BYTES;
        if (tooBig) throw new Error("Row too big to fit into CursorWindow");
        if (value === null || !this.unreadable.has(key)) return value;
        if (this.platform === "ios") dropped.add(key);
        throw new Error("Failed to read storage file");
      },
      setItem: async (key, value) => {
        await this.beforeWrite(key);
        // iOS writes the new file beside the old one, and then swaps them.
        const freed = this.platform === "ios" ? 0 : this.sizeOf(this.get(key) ?? "");
        if (this.capacity < Infinity && this.used() - freed + this.sizeOf(value) > this.capacity) {
          throw new Error("Database or disk is full");
        }
        await take(key, this.stepsOf(key, value, dropped.has(key)));
      },
      removeItem: async (key) => {
        await this.beforeWrite(key);
        const unlist = this.savingManifest(key, undefined);
        await take(
          key,
          this.platform === "ios" ? [() => this.files.delete(key), unlist] : [unlist],
        );
      },
    };
  }

  private sizeOf(value: string) {
    return this.platform === "browser" ? value.length : Buffer.byteLength(value);
  }

  private savingManifest(key: string, entry: string | null | undefined): Step {
    return (dropped) => {
      dropped.delete(key);
      for (const lost of dropped) this.manifest.delete(lost);
      if (entry === undefined) this.manifest.delete(key);
      else this.manifest.set(key, entry);
    };
  }

  private stepsOf(key: string, value: string, isDropped = false): Step[] {
    const inline = this.savingManifest(key, value);
    if (this.platform !== "ios") return [inline];
    const filed = !isDropped && this.manifest.get(key) === null;
    if (value.length <= IOS_INLINE)
      return filed ? [() => this.files.delete(key), inline] : [inline];
    const file = () => this.files.set(key, value);
    return filed ? [file] : [file, this.savingManifest(key, null)];
  }
}
