import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderWithServices } from "../../../../test/render-with-services";
import { NativeDatePicker } from "../date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const chooseDate = Platform.select({
  ios: (date) => fireEvent(screen.getByLabelText("From"), "valueChange", {}, date),
  android: (date) => {
    fireEvent.press(screen.getByLabelText("From, 10 Jan 2027"));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  },
});

it("reports the date chosen in the platform's calendar", async () => {
  const onChange = jest.fn();
  await renderWithServices(
    <NativeDatePicker
      value={new Date(2027, 0, 10)}
      onChange={onChange}
      colorScheme="light"
      accessibilityLabel="From"
    />,
  );

  chooseDate(new Date(2027, 0, 3));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 3));
});
