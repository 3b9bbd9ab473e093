import { createStaticNavigation, type StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { analysisScreens } from "./(analysis)/_layout";
import { libraryScreens } from "./(library)/_layout";
import { matchScreens } from "./(match)/_layout";
import { settingsScreens } from "./(settings)/_layout";
import { Tabs } from "./(tabs)/_layout";
import { teamScreens } from "./(teams)/_layout";

const Stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    ...matchScreens,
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

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  return <Container documentTitle={{ formatter: () => t("home.wordmark") }} />;
}
