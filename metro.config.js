const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

function replacementFor(name) {
  // Paper draws Ionicons here, so its own 1.3 MB icon font stays out of the bundle.
  if (name.endsWith("vector-icons/MaterialCommunityIcons")) return "@expo/vector-icons/Ionicons";
  if (name === "react-native-css-interop/jsx-runtime")
    return require.resolve("./theme/jsxRuntime.ts");
  return name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, replacementFor(name), platform);

module.exports = withNativeWind(config, {
  input: "./app/global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
});
