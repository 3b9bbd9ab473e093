// Runs the Expo CLI with no telemetry, and with no network unless an iPhone's Expo Go needs it.
const { spawnSync } = require("node:child_process");
const { homedir } = require("node:os");
const { networkFor } = require("./expoNetwork");

const args = process.argv.slice(2);

networkFor(args[0], process.env, homedir()).then(({ offline, notice }) => {
  if (notice) console.log(`${notice}\n`);
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: offline },
  });
  process.exit(status ?? 1);
});
