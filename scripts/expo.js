// Runs the Expo CLI with no telemetry, and with no network unless an iPhone's Expo Go needs it.
const { spawnSync } = require("node:child_process");
const { homedir } = require("node:os");
const { networkFor } = require("./expoNetwork");

const args = process.argv.slice(2);

// The Hermes compiler for Linux is built for x64 only.
const lacksHermes = process.platform === "linux" && process.arch !== "x64";
if (lacksHermes && args[0] === "export" && !args.includes("web")) {
  console.warn("Hermes cannot run on this machine, so the bundles are not compiled to bytecode.");
  args.push("--no-bytecode");
}

networkFor(args[0], process.env, homedir()).then(({ offline, notice }) => {
  if (notice) console.log(`${notice}\n`);
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: offline },
  });
  process.exit(status ?? 1);
});
