import * as Location from "expo-location";

import { deviceLocation } from "@/services/location/deviceLocation";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}));

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45.76, longitude: 4.83 } });
});

it.each([true, false])("reports a permission answer of granted=%s", async (granted) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceLocation.requestPermission()).toBe(granted);
});

it("has no position without permission, and does not prompt", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceLocation.getPosition()).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("prefers a recent known position", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 43.3, longitude: 5.37 } });

  expect(await deviceLocation.getPosition()).toEqual({ lat: 43.3, lng: 5.37 });
});

it("asks for an approximate fix otherwise", async () => {
  expect(await deviceLocation.getPosition()).toEqual({ lat: 45.76, lng: 4.83 });
  expect(Location.getCurrentPositionAsync.mock.calls[0][0].accuracy).toBe(Location.Accuracy.Low);
});

it("has no position when location services are off", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await deviceLocation.getPosition()).toBeNull();
});
