// Taps a match feed into the web build: npm run replay -- FEED.json
const { execSync } = require("node:child_process");
const { existsSync } = require("node:fs");

const [feed] = process.argv.slice(2);
if (!feed || !existsSync(feed)) {
  console.error("Name a feed file that exists: npm run replay -- FEED.json");
  process.exit(2);
}
execSync("npm run build:web && npx playwright test --project replay", {
  stdio: "inherit",
  env: { ...process.env, FEED: feed },
});
