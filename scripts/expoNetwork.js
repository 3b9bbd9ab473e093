const { readFileSync } = require("node:fs");
const { join } = require("node:path");

const EXPO_API = "https://api.expo.dev";
const PATIENCE_MS = 3000;
const STILL_WORKS = "Android, simulators and the browser work as they are.";

/** Whether `npx expo login` was run, or a token given. */
function isSignedIn(env, home) {
  if (env.EXPO_TOKEN) return true;
  try {
    return Boolean(JSON.parse(readFileSync(join(home, ".expo/state.json"), "utf8")).auth);
  } catch {
    return false;
  }
}

function reachesExpo() {
  return fetch(EXPO_API, { method: "HEAD", signal: AbortSignal.timeout(PATIENCE_MS) }).then(
    () => true,
    () => false,
  );
}

/**
 * The value of EXPO_OFFLINE for a command, and what to tell the user. Expo Go on an iPhone opens a
 * project only if the CLI names the same account, which it does only online. But signed in with no
 * network, the CLI serves no phone at all unless it is told that it is offline.
 */
async function networkFor(command, env, home) {
  if (command !== "start") return { offline: "1" };
  if (env.EXPO_OFFLINE) return { offline: env.EXPO_OFFLINE };
  if (!isSignedIn(env, home)) {
    const notice = `For Expo Go on an iPhone, run "npx expo login", sign in to Expo Go with the same account, and start again. ${STILL_WORKS}`;
    return { offline: "1", notice };
  }
  if (await reachesExpo()) return { offline: "0" };
  const notice = `Expo cannot be reached, so Expo Go on an iPhone will not open the app. ${STILL_WORKS}`;
  return { offline: "1", notice };
}

module.exports = { networkFor };
