import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AdBanner } from "@/components/ads/AdBanner";
import { WelcomeGate } from "@/components/welcome/WelcomeGate";
import { createStyles, useIsWideLayout } from "@/theme";

import { TabBar, tabs } from "./TabBar";

/** The banner has its own row, above the bar or under the rail, so it never covers a control. */
export function TabNavigator() {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();

  function renderTabBar(props: BottomTabBarProps) {
    return (
      <>
        {!isWide && <AdBanner />}
        <TabBar {...props} />
      </>
    );
  }

  return (
    <WelcomeGate>
      <View style={[styles.container, isWide && { paddingBottom: insets.bottom }]}>
        <Tabs
          tabBar={renderTabBar}
          screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
        >
          {tabs.map(({ routeName }) => (
            <Tabs.Screen key={routeName} name={routeName} />
          ))}
        </Tabs>
        {isWide && <AdBanner />}
      </View>
    </WelcomeGate>
  );
}

const useStyles = createStyles(({ colors }) => ({ container: { flex: 1, backgroundColor: colors.surface } }));
