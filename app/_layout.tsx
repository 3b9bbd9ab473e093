import {
  createStaticNavigation,
  type InitialState,
  type StaticParamList,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { analysisScreens } from "@/app/(analysis)/_layout";
import { clockScreens } from "@/app/(clock)/_layout";
import { libraryScreens } from "@/app/(library)/_layout";
import { logScreens } from "@/app/(log)/_layout";
import { matchScreens } from "@/app/(match)/_layout";
import { UnreadableScreen } from "@/app/(safety)/unreadable";
import { settingsScreens } from "@/app/(settings)/_layout";
import { Tabs } from "@/app/(tabs)/_layout";
import { teamScreens } from "@/app/(teams)/_layout";
import { Fault } from "@/component/safety/Fault";
import { HeldElsewhere } from "@/component/safety/HeldElsewhere";
import { UnreadableBanner } from "@/component/safety/UnreadableBanner";
import { UnsavedNotice } from "@/component/safety/UnsavedNotice";
import { noteAppearance } from "@/component/touch/bounce";
import { partsOf } from "@/rules/safety/unreadable";
import { answerConfirm } from "@/state/core/confirm";
import { useStartup } from "@/state/startup";
import { closeSheet } from "@/state/tagging/sheet";

const Stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ navigation, children }) => (
    <UnsavedNotice goHome={() => navigation.navigate("Tabs", { screen: "Home" }, { pop: true })}>
      {children}
    </UnsavedNotice>
  ),
  screens: {
    Tabs: {
      screen: Tabs,
      layout: ({ children }) => <UnreadableBanner>{children}</UnreadableBanner>,
    },
    Unreadable: UnreadableScreen,
    ...matchScreens,
    ...clockScreens,
    ...logScreens,
    ...teamScreens,
    ...libraryScreens,
    ...analysisScreens,
    ...settingsScreens,
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it merges with the library's
    interface RootParamList extends StaticParamList<typeof Stack> {}
  }
}

const Container = createStaticNavigation(Stack);

function firstScreens(): InitialState | undefined {
  const whole = partsOf(useStartup.getState().unreadable).length === 0;
  return whole ? undefined : { routes: [{ name: "Tabs" }, { name: "Unreadable" }] };
}

/** The question or step that was open may be what could not be drawn. */
function dropOpenSteps(): void {
  answerConfirm(false);
  closeSheet();
}

/** Every screen. The data and the clock live outside them, so they outlast a fault in one. */
function Screens(): ReactElement {
  const { t } = useTranslation();
  const [start, setStart] = useState(firstScreens);
  return (
    <ErrorBoundary
      FallbackComponent={Fault}
      onError={dropOpenSteps}
      onReset={(details) => {
        if (details.reason !== "imperative-api") return;
        setStart({ routes: [{ name: "Tabs", params: { screen: details.args[0] } }] });
      }}
    >
      <Container
        initialState={start}
        onStateChange={() => noteAppearance()}
        documentTitle={{ formatter: () => t("home.wordmark") }}
      />
    </ErrorBoundary>
  );
}

export function Navigation(): ReactElement {
  return useStartup(({ heldElsewhere }) => heldElsewhere) ? <HeldElsewhere /> : <Screens />;
}
