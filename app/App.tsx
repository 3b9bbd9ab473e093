import "./global.css";
import Ionicons from "@expo/vector-icons/Ionicons";
import { BarlowCondensed_600SemiBold } from "@expo-google-fonts/barlow-condensed/600SemiBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmDialog } from "@/component/frame/ConfirmDialog";
import { watchToasts } from "@/component/frame/useShownToast";
import { openApp, useStartup } from "@/state/startup";
import { paperTheme } from "@/theme/paper";
import { colors, fonts } from "@/theme/tokens";
import { Navigation } from "./_layout";

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({
    [fonts.condensed]: BarlowCondensed_600SemiBold,
    ...Ionicons.font,
  });
  const opened = useStartup((startup) => startup.ready);
  const ready = opened && (fontsLoaded || fontError !== null);

  useEffect(() => watchToasts(), []);
  useEffect(() => void openApp(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="light" />
            {ready && <Navigation />}
            <ConfirmDialog />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.night } });
