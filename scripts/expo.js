// Runs the Expo CLI with its telemetry and online checks off: the project needs no Expo service.
const { spawnSync } = require("node:child_process");

const { status } = spawnSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), ...process.argv.slice(2)],
  {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  },
);
process.exit(status ?? 1);
