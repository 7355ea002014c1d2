import {
  type NavigatorScreenParams,
  useNavigation,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { TrackSlot } from "@/src/data/subtitleTrack";
import type { PremiumFeature } from "@/src/domain/premium/premiumFeatures";

export type HomeTabParams = {
  Library: undefined;
  Stream: undefined;
  Practice: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Player: { mediaId: string };
  Generate: { mediaId: string };
  Translate: { mediaId: string };
  Editor: { mediaId: string; trackId: string };
  Export: { mediaId: string };
  Sync: { mediaId: string };
  Clip: { mediaId: string; slot: TrackSlot; cueIndex: number };
  Clips: { mediaId?: string };
  Cast: { mediaId: string };
  Saved: undefined;
  Review: undefined;
  Dictionaries: undefined;
  Settings: undefined;
  Storage: undefined;
  Privacy: undefined;
  Licences: undefined;
  Paywall: { feature?: PremiumFeature };
};

export type ScreenProps<Route extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Route>;

export const useAppNavigation =
  (): NativeStackNavigationProp<RootStackParams> => useNavigation();
