import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, useWindowDimensions } from "react-native";
import { isTablet } from "@/component/tagging/taggingLayout";
import { Layer } from "@/component/touch/Layer";
import { AnyFingerTappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { isFollowing } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { useSheet } from "@/state/tagging/sheet";
import { colors, textSizes } from "@/theme/tokens";
import { HomeScreen } from "./home";
import { LogScreen } from "./log";
import { ScoutingScreen } from "./scouting";
import { StatisticsScreen } from "./statistics";

type TabName = "home" | "scouting" | "log" | "statistics";

function TabLabel({
  name,
  color,
  beside,
}: {
  name: TabName;
  color: string;
  beside: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, { color }, beside && styles.beside]}
    >
      {t(`common.tab.${name}`)}
    </Text>
  );
}

function TabButton({
  children,
  onPress,
  style,
  testID,
  "aria-selected": selected,
}: BottomTabBarButtonProps): ReactElement {
  // The navigator's own handler reads no event.
  return (
    <AnyFingerTappable
      role="tab"
      aria-selected={selected}
      onPress={onPress as () => void}
      style={style}
      testID={testID}
    >
      {children}
    </AnyFingerTappable>
  );
}

function tab(
  name: TabName,
  icon: "home" | "football" | "list" | "stats-chart",
): BottomTabNavigationOptions {
  return {
    tabBarButtonTestID: `tab-${name}`,
    tabBarButton: (props) => <TabButton {...props} />,
    tabBarLabel: ({ color, position }) => (
      <TabLabel name={name} color={color} beside={position === "beside-icon"} />
    ),
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={color} />
    ),
  };
}

/** The tab bar lies over the foot of the screen, and on a phone gives way to the sheet's shirts. */
function YieldingBar({
  scouting,
  children,
}: {
  scouting: boolean;
  children: ReactNode;
}): ReactElement {
  const following = useTables(
    (tables) => scouting && isFollowing(tables) && tables.matches.length > 0,
  );
  const yields = useSheet(({ step, listing }) => step.kind !== "rest" || (following && !listing));
  const roomy = isTablet(useWindowDimensions());
  return (
    <Layer shown={roomy || !yields} box={styles.bar}>
      {children}
    </Layer>
  );
}

type TabProps = { route: { key: string; name: string }; children: ReactNode };

/**
 * Only the chosen tab is mounted, so that no hidden screen works while the analyst tags. Scouting
 * and the log wait behind the others, to be back at once; Scouting not behind tagging from the video.
 */
function WhileChosen({ route, children }: TabProps): ReactNode {
  const navigation = useNavigation();
  // `useNavigationState` misses a switch that is made with `navigate("Tabs", { screen })`.
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation, navigation.getParent()].map((each) =>
        each?.addListener("state", notify),
      );
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const place = useSyncExternalStore(subscribe, () => {
    const state = navigation.getState();
    if (state?.routes[state.index]?.key === route.key) return "chosen";
    const onVideo = navigation.getParent()?.getState().routes.at(-1)?.name === "VideoScouting";
    return route.name === "Log" || (route.name === "Scouting" && !onVideo) ? "waiting" : "gone";
  });
  // `place` comes a commit later, and a list that measures itself while hidden is slow.
  const focused = useIsFocused();
  return (
    <Layer shown={focused || place === "chosen"} box={StyleSheet.absoluteFill}>
      {place !== "gone" && children}
    </Layer>
  );
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props: BottomTabBarProps) => (
    <YieldingBar scouting={props.state.routeNames[props.state.index] === "Scouting"}>
      <BottomTabBar {...props} />
    </YieldingBar>
  ),
  screenLayout: ({ route, children }) => <WhileChosen route={route}>{children}</WhileChosen>,
  screenOptions: {
    headerShown: false,
    tabBarIconStyle: { height: 24 },
    tabBarActiveTintColor: colors.tab,
    tabBarInactiveTintColor: colors.muted,
  },
  screens: {
    Home: { screen: HomeScreen, options: tab("home", "home") },
    Scouting: { screen: ScoutingScreen, options: tab("scouting", "football") },
    Log: { screen: LogScreen, options: tab("log", "list") },
    Statistics: { screen: StatisticsScreen, options: tab("statistics", "stats-chart") },
  },
});

const styles = StyleSheet.create({
  bar: { left: 0, right: 0, bottom: 0 },
  label: { flexShrink: 0, fontSize: textSizes.fine, lineHeight: 14 },
  beside: { marginLeft: 6 },
});
