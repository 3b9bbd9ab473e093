const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// Paper draws Ionicons here, so its own 1.3 MB icon font stays out of the bundle.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith("vector-icons/MaterialCommunityIcons") ? "@expo/vector-icons/Ionicons" : name,
    platform,
  );

module.exports = withNativeWind(config, {
  input: "./app/global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
});
