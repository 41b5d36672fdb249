import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { DeviceDateTimePicker } from '@/services/device/DeviceDateTimePicker';

function renderPicker(mode: DateTimePickerProps['mode'], value: string, windowWidth = 390) {
  Dimensions.set({ window: { width: windowWidth, height: 844, scale: 3, fontScale: 1 } });
  const onChange = jest.fn();
  render(
    <DeviceDateTimePicker
      {...{ mode, value, onChange }}
      label="Beginn"
      language="de"
      isDark={false}
      accentColor="blue"
    />,
  );
  return { onChange, nativeView: screen.getByLabelText('Beginn') };
}

it('shows a time in UTC, so that the device time zone cannot shift it', () => {
  expect(renderPicker('time', '02:30').nativeView.props).toMatchObject({
    date: Date.parse('2000-01-01T02:30:00Z'),
    timeZoneName: 'UTC',
  });
});

it.each([
  ['date', '2026-03-01', '2026-03-29T12:00:00Z', '2026-03-29'],
  ['time', '09:00', '2000-01-01T23:45:00Z', '23:45'],
] as const)('reports a picked %s as text', (mode, value, instant, expectedValue) => {
  const { onChange, nativeView } = renderPicker(mode, value);
  fireEvent(nativeView, 'change', { nativeEvent: { timestamp: Date.parse(instant) } });
  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

it('reports nothing when the picker is dismissed', () => {
  const { onChange, nativeView } = renderPicker('time', '09:00');
  fireEvent(nativeView, 'pickerDismiss');
  expect(onChange).not.toHaveBeenCalled();
});

it.each([
  [375, 'inline'],
  [320, 'spinner'],
])('shows a date in a window of %i points as %s', (windowWidth, expectedDisplay) => {
  const { nativeView } = renderPicker('date', '2026-03-01', windowWidth);
  expect(nativeView.props.displayIOS).toBe(expectedDisplay);
});
