import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import CastScreen from "@/src/components/cast/CastScreen";
import ClipListScreen from "@/src/components/clip/ClipListScreen";
import ClipScreen from "@/src/components/clip/ClipScreen";
import DictionariesScreen from "@/src/components/dictionary/DictionariesScreen";
import EditorScreen from "@/src/components/editor/EditorScreen";
import ExportScreen from "@/src/components/export/ExportScreen";
import GenerateScreen from "@/src/components/generate/GenerateScreen";
import PlayerScreen from "@/src/components/player/PlayerScreen";
import PaywallScreen from "@/src/components/premium/PaywallScreen";
import ReviewScreen from "@/src/components/saved/ReviewScreen";
import SavedScreen from "@/src/components/saved/SavedScreen";
import AppSettingsScreen from "@/src/components/settings/AppSettingsScreen";
import PrivacyScreen from "@/src/components/settings/PrivacyScreen";
import StorageScreen from "@/src/components/settings/StorageScreen";
import ThirdPartyNoticesScreen from "@/src/components/settings/ThirdPartyNoticesScreen";
import ScreenBoundary from "@/src/components/shell/ScreenBoundary";
import SyncScreen from "@/src/components/sync/SyncScreen";
import TranslateScreen from "@/src/components/translate/TranslateScreen";
import type { RootStackParams } from "@/src/hooks/useAppNavigation";

import HomeTabs from "./HomeTabs";

const Stack = createNativeStackNavigator<RootStackParams>();

const RootStack = (): ReactNode => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
  >
    <Stack.Screen name="Home" component={HomeTabs} />
    {/* The swipe-back gesture would conflict with swipe-to-seek. */}
    <Stack.Screen
      name="Player"
      component={PlayerScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="Generate" component={GenerateScreen} />
    <Stack.Screen name="Translate" component={TranslateScreen} />
    <Stack.Screen name="Editor" component={EditorScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="Clip" component={ClipScreen} />
    <Stack.Screen name="Clips" component={ClipListScreen} />
    <Stack.Screen name="Cast" component={CastScreen} />
    <Stack.Screen name="Saved" component={SavedScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="Dictionaries" component={DictionariesScreen} />
    <Stack.Screen name="Settings" component={AppSettingsScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Licences" component={ThirdPartyNoticesScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
  </Stack.Navigator>
);

export default RootStack;
