import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import { addToCalendar } from "@/services/calendar/addToCalendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn()
}));

function setSystem(name, version) {
  jest.replaceProperty(Platform, "OS", name);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["ios", "17.0"],
  ["android", 34]
])("opens the dialog on %s %s without asking for permission", async (name, version) => {
  setSystem(name, version);

  await addToCalendar({ title: "Pétanque" });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ title: "Pétanque" });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [true, "opened", 1],
  [false, "permissionDenied", 0]
])("on iOS 16 with granted=%s resolves to %s", async (granted, expectedResult, expectedDialogCount) => {
  setSystem("ios", "16.7");
  jest.mocked(requestCalendarPermissionsAsync).mockResolvedValue({ granted });

  await expect(addToCalendar({ title: "Pétanque" })).resolves.toBe(expectedResult);

  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(expectedDialogCount);
});
