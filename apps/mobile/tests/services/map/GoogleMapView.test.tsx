import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { GoogleMapView } from "@/services/map/GoogleMapView";

const mockNativeMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };
const mockNativeMarker = { redraw: jest.fn() };

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return <View testID="native-map" {...props} />;
  }
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMarker);
    return <View testID="native-marker" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker,
    Circle: (props) => <View testID="native-circle" {...props} />,
    PROVIDER_GOOGLE: "google"
  };
});

const LYON = { lat: 45.76, lng: 4.83 };
const NATIVE_PARIS = { center: { latitude: 48.85, longitude: 2.35 }, zoom: 11, heading: 0, pitch: 0 };
const PARIS_CAMERA = { center: { lat: 48.85, lng: 2.35 }, zoom: 11 };
const marker = { id: "game:1", coordinates: LYON, label: "Game", content: null, contentKey: "2", zIndex: 1 };

function createMap(props) {
  return <GoogleMapView initialCamera={{ center: LYON, zoom: 13 }} colorScheme="light" {...props} />;
}

const getNativeView = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });
const getNativeMap = () => getNativeView("native-map");
const isTrackingChanges = () => getNativeView("native-marker").props.tracksViewChanges;

async function settleOnParis() {
  mockNativeMap.getCamera.mockResolvedValue(NATIVE_PARIS);
  await act(async () => fireEvent(getNativeMap(), "regionChangeComplete"));
}

beforeEach(() => jest.useFakeTimers());

it("reports the native camera when the region settles", async () => {
  const onCameraSettle = jest.fn();
  render(createMap({ onCameraSettle }));

  await settleOnParis();

  expect(onCameraSettle).toHaveBeenCalledWith(PARIS_CAMERA);
});

it("applies a move that was requested before the map was ready", () => {
  const ref = createRef();
  render(createMap({ ref }));
  act(() => ref.current.moveCamera(PARIS_CAMERA));

  fireEvent(getNativeMap(), "mapReady");

  expect(mockNativeMap.setCamera).toHaveBeenCalledWith(NATIVE_PARIS);
});

it("keeps the camera when a new color scheme recreates the view", async () => {
  render(createMap());
  await settleOnParis();

  screen.rerender(createMap({ colorScheme: "dark" }));

  expect(getNativeMap().props).toMatchObject({ userInterfaceStyle: "dark", initialCamera: NATIVE_PARIS });
});

it("pads the map by the part that a sheet covers", () => {
  render(createMap({ bottomOverdraw: 24 }));

  expect(getNativeMap().props.mapPadding.bottom).toBe(24);
});

it("hides the map and its unnamed markers from screen readers", () => {
  render(createMap({ markers: [marker] }));

  expect(screen.queryByTestId("native-marker")).toBeNull();
});

it.each([
  ["press", "press", "onPress", 1],
  ["press", "marker-press", "onPress", 0],
  ["longPress", undefined, "onLongPress", 1]
])("on a native %s with action %s, calls %s %d times", (eventName, action, handlerName, expectedCount) => {
  const handler = jest.fn();
  render(createMap({ [handlerName]: handler }));

  fireEvent(getNativeMap(), eventName, { nativeEvent: { action, coordinate: NATIVE_PARIS.center } });

  expect(handler.mock.calls).toEqual(Array(expectedCount).fill([PARIS_CAMERA.center]));
});

it("reports a marker press by id", () => {
  const onMarkerPress = jest.fn();
  render(createMap({ markers: [marker], onMarkerPress }));

  fireEvent.press(getNativeView("native-marker"));

  expect(onMarkerPress).toHaveBeenCalledWith("game:1");
});

it.each([
  ["2", false],
  ["1", true]
])("after its first capture, a marker with contentKey %s tracks view changes: %s", (contentKey, expected) => {
  render(createMap({ markers: [marker] }));
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(createMap({ markers: [{ ...marker, contentKey }] }));

  expect(isTrackingChanges()).toBe(expected);
});

it("redraws a marker after its content has changed", () => {
  render(createMap({ markers: [marker] }));

  screen.rerender(createMap({ markers: [{ ...marker, contentKey: "1" }] }));
  act(() => jest.runOnlyPendingTimers());

  expect(mockNativeMarker.redraw).toHaveBeenCalledTimes(1);
});

it("draws the circle in meters with a translucent fill", () => {
  render(createMap({ circle: { center: LYON, radiusKm: 5, color: "#3f6212" } }));

  expect(getNativeView("native-circle").props).toMatchObject({ radius: 5000, fillColor: "#3f621214" });
});
