import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// The shipped mock lacks `useReducedMotion`, a stable shared value and the `get` and `set` of a mutable.
jest.mock("react-native-reanimated/mock", () => {
  const reanimatedMock = jest.requireActual("react-native-reanimated/mock");
  const { useState } = jest.requireActual("react");
  function makeMutable(value) {
    const mutable = {
      value,
      get: () => mutable.value,
      set: (next) => void (mutable.value = typeof next === "function" ? next(mutable.value) : next),
      modify: (modifier) => mutable.set(modifier ?? mutable.value)
    };
    return mutable;
  }
  return {
    ...reanimatedMock,
    __esModule: true,
    makeMutable,
    useSharedValue: (value) => useState(() => makeMutable(value))[0],
    useReducedMotion: () => false
  };
});
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock")
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);

// FlashList renders no row until it has measured its container.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 })
}));

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key)
  };
});

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-localization", () => {
  const getLocales = jest.fn();
  return { getLocales, useLocales: getLocales, useCalendars: () => [{ uses24hourClock: true }] };
});

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn()
  }))
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() }
}));

// The shipped mock never calls `onDismiss`, which iOS does once `visible` has turned false.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { Component, createElement } = jest.requireActual("react");
  class Modal extends Component {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
    render() {
      return this.props.visible === false ? null : createElement("Modal", this.props);
    }
  }
  return { __esModule: true, default: Modal };
});
