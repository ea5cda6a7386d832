// Loaded after fake timers replace Date, this package would compute the wrong hour.
import "@date-fns/tz";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { changeLanguage } from "i18next";
import { Dimensions, Linking } from "react-native";

import { setDeviceLocale } from "./deviceLocale";

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
setDeviceLocale("en-GB");
jest.requireActual("@/i18n/setup");

beforeEach(async () => {
  setDeviceLocale("en-GB");
  await changeLanguage("en-GB");
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});
