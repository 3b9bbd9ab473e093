import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { networkFor } from "./expoNetwork";

let home: string;
const expoServer = jest.fn();

function storeState(state: object) {
  mkdirSync(join(home, ".expo"), { recursive: true });
  writeFileSync(join(home, ".expo/state.json"), JSON.stringify(state));
}

beforeEach(() => {
  home = mkdtempSync(join(tmpdir(), "home-"));
  globalThis.fetch = expoServer.mockReset().mockResolvedValue({});
});

afterEach(() => rmSync(home, { recursive: true }));

test("with no account, start contacts nobody and says what an iPhone needs", async () => {
  const offline = { offline: "1", notice: expect.stringContaining("npx expo login") };
  expect(await networkFor("start", {}, home)).toEqual(offline);
  storeState({ uuid: "anonymous", auth: null });
  expect(await networkFor("start", {}, home)).toEqual(offline);
  expect(expoServer).not.toHaveBeenCalled();
});

test("signed in, start is online for as long as Expo answers", async () => {
  expect(await networkFor("start", { EXPO_TOKEN: "made-up" }, home)).toEqual({ offline: "0" });
  storeState({ auth: { username: "analyst" } });
  expect(await networkFor("start", {}, home)).toEqual({ offline: "0" });
  expoServer.mockRejectedValue(new TypeError("fetch failed"));
  expect(await networkFor("start", {}, home)).toEqual({
    offline: "1",
    notice: expect.stringContaining("cannot be reached"),
  });
});

test("builds are always offline, and start obeys EXPO_OFFLINE", async () => {
  storeState({ auth: { username: "analyst" } });
  expect(await networkFor("export", {}, home)).toEqual({ offline: "1" });
  for (const offline of ["0", "1"]) {
    expect(await networkFor("start", { EXPO_OFFLINE: offline }, home)).toEqual({ offline });
  }
  expect(expoServer).not.toHaveBeenCalled();
});
