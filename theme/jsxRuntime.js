// NativeWind wraps every View and Text in a component of its own, with a class name or without.
// This runtime hands it only the elements that have one, which spares the others a render each.
const styled = require("react-native-css-interop/dist/runtime/jsx-runtime");
const plain = require("react/jsx-runtime");

const hasClass = (props) => "className" in props || "contentContainerClassName" in props;
const either = (name) => (type, props, key) => (hasClass(props) ? styled : plain)[name](type, props, key);

module.exports = { ...styled, jsx: either("jsx"), jsxs: either("jsxs") };
