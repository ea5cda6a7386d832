import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimeInput } from "@/components/dateTime/DateTimeInput";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() }
}));

jest.mock("@expo/vector-icons/Ionicons", () => () => null);

const systemPicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });

/** Presses the input and returns the props that the platform's picker received. */
function openPicker(props) {
  render(<DateTimeInput label="Start" onChange={jest.fn()} {...props} />);
  fireEvent.press(screen.getByRole("button", { name: "Start" }));
  return jest.mocked(systemPicker).mock.lastCall[0];
}

it.each([
  ["date", "2027-06-02", "Tomorrow"],
  ["date", "2027-06-12", /Sat,? 12 Jun/],
  ["time", "02:30", /^0?2:30$/]
])("shows the %s %s", (mode, value, expected) => {
  render(<DateTimeInput mode={mode} label="Start" value={value} today="2027-06-01" onChange={jest.fn()} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("opens the picker on the value, within whole days of the bounds", () => {
  expect(
    openPicker({ mode: "date", value: "2027-06-12", min: "2027-06-01", max: "2028-06-01" })
  ).toMatchObject({
    mode: "date",
    value: new Date(2027, 5, 12, 12),
    minimumDate: new Date(2027, 5, 1),
    maximumDate: new Date(2028, 5, 1, 23, 59, 59)
  });
});

it.each([
  ["date", "2027-06-12", "2027-07-03"],
  ["time", "18:00", "09:05"]
])("reports the picked %s as text", (mode, value, expected) => {
  const onChange = jest.fn();

  openPicker({ mode, value, onChange }).onValueChange({ nativeEvent: {} }, new Date(2027, 6, 3, 9, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});
