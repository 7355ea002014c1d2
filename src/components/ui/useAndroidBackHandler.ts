import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Replaces the action of Android's Back button while the calling screen is focused. */
export const useAndroidBackHandler = (onBack: () => void): void => {
  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== "android") return;
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
};
