import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { FieldError, Stepper } from "@/components/ui";

const listAnnouncements = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

it("announces a field's error where there is no live region", async () => {
  await renderAsync(<FieldError message="Choose the pitch" />);

  expect(listAnnouncements()).toEqual(Platform.select({ ios: ["Choose the pitch"], android: [] }));
});

it("announces a stepper's new value where there is no live region", async () => {
  await renderAsync(<Stepper label="Players" value={4} min={2} max={24} onChange={jest.fn()} />);

  fireEvent.press(screen.getAllByRole("button").at(-1));

  expect(listAnnouncements()).toEqual(Platform.select({ ios: ["5"], android: [] }));
});
