// Does for Jest what Metro makes of app/global.css: it gives class names their compiled styles.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
// NativeWind skips this under Jest, and `className` then does nothing.
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

const FOLDERS = ["app", "component", "theme"];
const FILES = ["tailwind.config.ts", "metro.config.js", "package-lock.json"];
const CACHE = ".expo/styles";

function hashOfSources() {
  const sources = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" })
      .filter((name) => /\.(tsx?|css)$/.test(name))
      .map((name) => join(folder, name)),
  );
  const hash = createHash("sha1");
  for (const file of [...FILES, ...sources.sort()]) hash.update(readFileSync(file));
  return hash.digest("hex");
}

/** Compiling takes seconds, so the test files share the result until a source changes. */
function compiledStyles() {
  const file = join(CACHE, `${Platform.OS}-${hashOfSources()}.json`);
  if (!existsSync(file)) {
    mkdirSync(CACHE, { recursive: true });
    // Written under another name first, since another worker may be about to read it.
    const partial = `${file}.${process.pid}`;
    writeFileSync(
      partial,
      execFileSync(process.execPath, ["scripts/compileStyles.js", Platform.OS]),
    );
    renameSync(partial, file);
  }
  // JSON turns the gaps in NativeWind's arrays into nulls.
  return JSON.parse(readFileSync(file, "utf8"), (_, value) => value ?? undefined);
}

injectData(compiledStyles());
