// NativeWind wraps every View and Text in a component of its own, with a class name or without.
// Metro puts this in place of its runtime, and hands it only the elements that have one.
import * as plain from "react/jsx-runtime";
import * as styled from "react-native-css-interop/dist/runtime/jsx-runtime";

type Jsx = typeof plain.jsx;

function either(withClass: Jsx, without: Jsx): Jsx {
  return (type, props, key) => {
    const hasClass = "className" in Object(props) || "contentContainerClassName" in Object(props);
    return (hasClass ? withClass : without)(type, props, key);
  };
}

export const { Fragment } = plain;
export const jsx = either(styled.jsx as Jsx, plain.jsx);
export const jsxs = either(styled.jsxs as Jsx, plain.jsxs);
