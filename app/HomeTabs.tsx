import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CastBar from "@/src/components/cast/CastBar";
import LibraryScreen from "@/src/components/library/LibraryScreen";
import PracticeScreen from "@/src/components/practice/PracticeScreen";
import HomeHeader from "@/src/components/shell/HomeHeader";
import StreamScreen from "@/src/components/stream/StreamScreen";
import { useCastSession } from "@/src/hooks/cast/useCastSession";
import type { HomeTabParams } from "@/src/hooks/useAppNavigation";

const Tabs = createBottomTabNavigator<HomeTabParams>();

const HomeTabs = (): ReactNode => {
  const insets = useSafeAreaInsets();
  const isCasting = useCastSession() !== null;
  const sceneStyle = {
    paddingBottom: isCasting ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <HomeHeader {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: "top",
          sceneStyle,
        }}
      >
        <Tabs.Screen name="Library" component={LibraryScreen} />
        <Tabs.Screen name="Stream" component={StreamScreen} />
        <Tabs.Screen name="Practice" component={PracticeScreen} />
      </Tabs.Navigator>
      <CastBar />
    </>
  );
};

export default HomeTabs;
