import { useLayoutEffect, type ReactElement } from "react";
import { Modal, StyleSheet, type ModalProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { noteAppearance } from "@/component/touch/bounce";

/** Dims the whole window behind a dialog or a sheet. */
export function Overlay({ children, ...modal }: ModalProps): ReactElement {
  useLayoutEffect(() => () => noteAppearance(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      {...modal}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.dimmed}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ dimmed: { flex: 1, backgroundColor: "rgba(0, 0, 0, 0.6)" } });
