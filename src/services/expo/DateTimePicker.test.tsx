import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickedDate = new Date('2027-03-13T08:00:00Z');
const pickedDateTime = new Date('2027-03-13T09:30:00Z');

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <DateTimePicker
      label="Start"
      value={new Date(0)}
      timeZone="Europe/Berlin"
      locale="de"
      colorScheme="dark"
      {...handlers}
    />,
  );
  return handlers;
}

function getDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('on iOS, reports each change of the inline picker', () => {
  const { onChange } = renderPicker('ios');

  NativePicker.mock.lastCall[0].onValueChange({}, pickedDateTime);

  expect(onChange).toHaveBeenCalledWith(pickedDateTime);
});

describe('on Android', () => {
  it("asks for the time of the picked day, in the bazaar's time zone", async () => {
    renderPicker('android');

    await act(async () => getDialog().onValueChange({}, pickedDate));

    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: pickedDate,
      timeZoneName: 'Europe/Berlin',
    });
  });

  it('reports one change after both dialogs', async () => {
    const { onChange } = renderPicker('android');

    await act(async () => getDialog().onValueChange({}, pickedDate));
    await act(async () => getDialog().onValueChange({}, pickedDateTime));

    expect(onChange.mock.calls).toEqual([[pickedDateTime]]);
  });

  it('closes with no change when the time dialog is dismissed', async () => {
    const { onChange, onClose } = renderPicker('android');

    await act(async () => getDialog().onValueChange({}, pickedDate));
    await act(async () => getDialog().onDismiss());

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
