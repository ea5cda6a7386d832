import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from "react-native";

import { Sheet } from "@/components/ui";

async function renderSheet() {
  const lifecycle = { onClose: jest.fn(), onClosed: jest.fn() };
  const createSheet = (isVisible) => <Sheet title="Report" isVisible={isVisible} {...lifecycle} />;
  await renderAsync(createSheet(true));
  return { ...lifecycle, hideSheet: () => screen.rerenderAsync(createSheet(false)) };
}

function pressScrim() {
  screen.getByTestId("sheet-scrim", { includeHiddenElements: true }).props.onResponderRelease();
}

it.each([
  [false, 1],
  [true, 0]
])(
  "when keyboard visibility is %s, a tap on the scrim calls onClose %d times",
  async (isVisible, expectedCount) => {
    jest.spyOn(Keyboard, "isVisible").mockReturnValue(isVisible);
    const { onClose } = await renderSheet();

    pressScrim();

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  }
);

it.each([
  ["Android's back button", "requestClose"],
  ["VoiceOver's escape gesture", "accessibilityEscape"]
])("calls onClose on %s", async (_description, eventName) => {
  const { onClose } = await renderSheet();

  fireEvent(screen.getByText("Report"), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("calls onClosed once after it has left the screen", async () => {
  const { onClosed, hideSheet } = await renderSheet();

  await hideSheet();

  expect(screen.queryByText("Report")).toBeNull();
  expect(onClosed).toHaveBeenCalledTimes(1);
});

it("scrolls to the focused input and its label when the keyboard opens", async () => {
  const measureLayout = (_ancestor, onSuccess) => onSuccess(0, 232);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({ measureLayout });
  await renderSheet();

  act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200 });
});
