// Prints the styles that NativeWind compiles for `ios` or `android`, as JSON.
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");

// NativeWind hands its options to this function, so these are exactly the ones that Metro uses.
require("react-native-css-interop/metro").withCssInterop = (_config, options) => options;
const options = require("../metro.config");

options
  .getCSSForPlatform(process.argv[2])
  .then((css) => process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, options))));
