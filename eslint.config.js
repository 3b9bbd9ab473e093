const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const SOURCE = "{app,component,state,storage,device,rules,i18n,theme}/**/*.{ts,tsx}";
const TESTS = "**/*.test.{ts,tsx}";

/** Imports run one way: app → component → state → storage, device → rules. */
const FORBIDDEN = {
  app: ["@/storage/*"],
  component: ["@/app/*", "@/storage/*"],
  state: ["@/app/*", "@/component/*"],
  storage: ["@/app/*", "@/component/*", "@/state/*", "@/device/*"],
  device: ["@/app/*", "@/component/*", "@/state/*", "@/storage/*"],
  i18n: ["@/app/*", "@/component/*", "@/state/*", "@/storage/*", "@/device/*"],
  theme: ["@/app/*", "@/component/*", "@/state/*", "@/storage/*", "@/device/*"],
  rules: [
    "@/app/*",
    "@/component/*",
    "@/state/*",
    "@/storage/*",
    "@/device/*",
    "@/i18n",
    "@/theme/*",
    "react",
    "react-*",
    "expo",
    "expo-*",
    "zustand",
  ],
};

/** Within a layer, a subject imports only those before it. What they share lies below them all. */
const SUBJECTS = [
  "teams",
  "library",
  "match",
  "clock",
  "tagging",
  "log",
  "statistics",
  "video",
  "patterns",
  "safety",
  "settings",
  "home",
];
const ORDER = {
  rules: ["core", ...SUBJECTS],
  state: ["core", ...SUBJECTS],
  component: ["touch", "ui", "pitch", "form", "frame", ...SUBJECTS],
};

/** The folders of each layer, each with what it may not import. */
const FOLDERS = Object.entries(FORBIDDEN).flatMap(([layer, group]) => [
  [layer, group],
  ...(ORDER[layer] ?? []).map((name, at, order) => [
    `${layer}/${name}`,
    [...group, ...order.slice(at + 1).map((later) => `@/${layer}/${later}/*`)],
  ]),
]);

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "android", "ios", "test-results", "playwright-report"] },
  expo,
  { files: ["*.js", "scripts/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, args: "after-used", argsIgnorePattern: "^_" },
      ],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: [SOURCE],
    ignores: [TESTS],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name='aria-pressed']",
          message: "Phones ignore it: use asButton's `chosen`.",
        },
        {
          selector: "JSXAttribute[name.name='role'][value.value='slider']",
          message: "Phones ignore it: use asSlider.",
        },
      ],
    },
  },
  ...FOLDERS.map(([folder, group]) => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: [TESTS],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "@shopify/flash-list",
              importNames: ["FlashList"],
              message: "Use List, which survives a row that has gone.",
            },
            {
              name: "react-native",
              importNames: ["Pressable", "TouchableOpacity"],
              message: "Use Tappable, which ignores a bounced tap.",
            },
            {
              name: "react-native",
              importNames: ["ScrollView"],
              message: "Use the kit's, which keeps a rolling tap on iOS.",
            },
          ],
          patterns: [
            { group, message: "Imports run one way." },
            { group: ["../*"], message: "Import from another folder through @/." },
          ],
        },
      ],
    },
  })),
]);
