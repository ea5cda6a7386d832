import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen has focus, Android's back button calls `onPress` instead of navigating. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onPress])
  );
}
