import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

let project: string;
let warnings: string;

const read = (path: string) => readFileSync(join(project, path), "utf8");
const manifest = (build: string) => read(`android/app/src/${build}/AndroidManifest.xml`);

/** The permissions that a manifest asks for, and those that it takes from every library. */
function permissions(build: string) {
  const tags = manifest(build).match(/<uses-permission [^>]*>/g) ?? [];
  const named = (removed: boolean) =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === removed)
      .map((tag) => /android\.permission\.(\w+)/.exec(tag)![1])
      .sort();
  return { asked: named(false), removed: named(true) };
}

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), "prebuild-"));
  for (const path of ["app.json", "package.json", "plugins", "assets/images"]) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  const { status, stderr } = spawnSync(
    process.execPath,
    [resolve("scripts/expo.js"), "prebuild", "--no-install"],
    { cwd: project, env: { ...process.env, CI: "1" }, encoding: "utf8" },
  );
  if (status !== 0) throw new Error(stderr);
  warnings = stderr;
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test("Android neither backs up the data nor moves it to another phone", () => {
  expect(manifest("main")).toContain('android:allowBackup="false"');
  expect(manifest("main")).toContain('android:dataExtractionRules="@xml/no_backup"');
  const rules = read("android/app/src/main/res/xml/no_backup.xml");
  for (const way of ["cloud-backup", "device-transfer"]) {
    const section = new RegExp(`<${way}>(.*)</${way}>`, "s").exec(rules)![1];
    expect(section).toContain('<exclude domain="database" path="." />');
    expect(section).not.toContain("<include");
  }
});

test("Android has no camera, microphone or overlay permission", () => {
  expect(permissions("main")).toEqual({
    asked: ["INTERNET", "READ_EXTERNAL_STORAGE", "VIBRATE", "WRITE_EXTERNAL_STORAGE"],
    removed: ["CAMERA", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"],
  });
});

test("only the release build loses the network", () => {
  expect(permissions("release")).toEqual({ asked: [], removed: ["INTERNET"] });
  expect(permissions("debug").removed).toEqual([]);
});

test("Android's store may grow past 6 MB", () => {
  expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
});

test("iOS asks only for the photo library, and keeps the store out of backups", () => {
  const plist = read("ios/MatchTagging/Info.plist");
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(["NSPhotoLibraryUsageDescription"]);
  expect(plist).toContain("The video stays on this device.");
  expect(plist).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  expect(plist).not.toContain("UIFileSharingEnabled");
});

// Built with Xcode 27, an app that makes its own window in place of a scene dies at launch.
test("iOS starts in a scene", () => {
  expect(read("ios/MatchTagging/Info.plist")).toMatch(
    /<key>UIApplicationSceneManifest<.*<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
  const delegate = read("ios/MatchTagging/AppDelegate.swift");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(delegate).not.toMatch(/UIWindow\(frame|startReactNative/);
});

test("prebuild accepts the versions that package.json names", () => {
  expect(warnings).not.toContain("instead of recommended");
  expect(JSON.parse(read("package.json")).dependencies).toEqual(
    JSON.parse(readFileSync("package.json", "utf8")).dependencies,
  );
});
