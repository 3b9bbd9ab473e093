jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("@/app/global.css", () => require("./nativeStyles"));
jest.mock("expo-video", () => ({
  VideoView: require("react-native").View,
  useVideoPlayer: (uri: string) =>
    require("react").useState(() => new (require("./fakePlayer").FakePlayer)(uri))[0],
}));

// Nothing is laid out here, so every view lies under every point.
require("@react-native/jest-preset/jest/MockNativeMethods").default.getBoundingClientRect = () => ({
  left: -Infinity,
  top: -Infinity,
  right: Infinity,
  bottom: Infinity,
});
