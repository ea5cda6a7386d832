import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { useHasAuthFailed } from "@/services/map/googleAuthFailure";
import { GoogleMapView } from "@/services/map/GoogleMapView.web";

jest.mock("@/services/map/GoogleMarker", () => jest.requireActual("@/services/map/GoogleMarker.web"));
jest.mock("@vis.gl/react-google-maps", () => {
  const { View } = jest.requireActual("react-native");
  return {
    APIProvider: (props) => <View testID="provider" {...props} />,
    Map: (props) => <View testID="map" {...props} />,
    AdvancedMarker: (props) => <View testID="marker" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />
  };
});

const LYON_CAMERA = { center: { lat: 45.76, lng: 4.83 }, zoom: 13 };
const PARIS_CAMERA = { center: { lat: 48.85, lng: 2.35 }, zoom: 11 };

function renderMap(props) {
  const handlers = { onError: jest.fn(), onCameraSettle: jest.fn(), onLongPress: jest.fn() };
  render(<GoogleMapView initialCamera={LYON_CAMERA} colorScheme="light" {...handlers} {...props} />);
  return handlers;
}

function createPointerEvent(clientX) {
  const currentTarget = { getBoundingClientRect: () => ({ left: 0, top: 0, width: 200, height: 200 }) };
  return { isPrimary: true, clientX, clientY: 100, currentTarget };
}

beforeEach(() => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY = "test-key";
  useHasAuthFailed.setState(false);
});

it("reports an error without a key", () => {
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;

  expect(renderMap().onError).toHaveBeenCalled();
});

it("reports an error when Google rejected the key before this map was mounted", () => {
  globalThis.gm_authFailure();

  expect(renderMap().onError).toHaveBeenCalled();
});

it("reports the camera only once the map is idle", () => {
  const { onCameraSettle } = renderMap();
  fireEvent(screen.getByTestId("map"), "cameraChanged", { detail: PARIS_CAMERA });

  fireEvent(screen.getByTestId("map"), "idle");

  expect(onCameraSettle.mock.calls).toEqual([[PARIS_CAMERA]]);
});

it("moves the camera through the map's props", () => {
  const ref = createRef();
  renderMap({ ref });

  act(() => ref.current.moveCamera(PARIS_CAMERA));

  expect(screen.getByTestId("map").props).toMatchObject(PARIS_CAMERA);
});

it("reports a marker click by id", () => {
  const onMarkerPress = jest.fn();
  const marker = { id: "game:1", coordinates: LYON_CAMERA.center, label: "Game", contentKey: "2", zIndex: 1 };
  renderMap({ markers: [marker], onMarkerPress });

  fireEvent(screen.getByTestId("marker"), "click");

  expect(onMarkerPress).toHaveBeenCalledWith("game:1");
});

it.each([
  [3, [[{ lat: expect.closeTo(45.76), lng: expect.closeTo(4.83) }]]],
  [30, []]
])("decides on a long press after the pointer has moved by %d px", (distance, expectedCalls) => {
  const { onLongPress } = renderMap();

  screen.root.props.onPointerDownCapture(createPointerEvent(100));
  screen.root.props.onPointerMoveCapture(createPointerEvent(100 + distance));
  jest.runOnlyPendingTimers();

  expect(onLongPress.mock.calls).toEqual(expectedCalls);
});
