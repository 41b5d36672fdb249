/** Operates the app as a VoiceOver user would: controls are found by role and label. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PICKER_INPUT_LABEL } from './fakeDevice';
import { advanceTimers } from './launchApp';

type ReactTestInstance = ReturnType<typeof screen.getByRole>;
type Role = 'button' | 'tab' | 'radio' | 'switch';

/** A label lists its parts with commas. A name matches the label's first parts. */
function createLabelPattern(name: string | RegExp): RegExp {
  if (name instanceof RegExp) return name;
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** Of several matches it returns the last, since a dialog comes after the screen that it covers. */
export function queryControl(name: string | RegExp, role: Role = 'button') {
  const pattern = createLabelPattern(name);
  const hasLabel = ({ props }: ReactTestInstance) =>
    pattern.test(props['aria-label'] ?? props.accessibilityLabel ?? '');
  return screen.queryAllByRole(role).findLast(hasLabel) ?? null;
}

export function getControl(name: string | RegExp, role: Role = 'button') {
  const control = queryControl(name, role);
  if (!control) throw new Error(`No control has role ${role} and label ${name}`);
  return control;
}

export async function tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(getControl(name, role));
  await advanceTimers();
}

export async function tapInOrder(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tap(name);
}

export function openTab(name: string): Promise<void> {
  return tap(name, 'tab');
}

export function getField(label: string) {
  return screen.getAllByLabelText(label).at(-1)!;
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(getField(label), text);
  await advanceTimers();
}

export async function setSwitch(name: string, isOn: boolean): Promise<void> {
  fireEvent(getControl(name, 'switch'), 'valueChange', isOn);
  await advanceTimers();
}

export async function pickDateOrTime(fieldLabel: string, value: string): Promise<void> {
  await tap(fieldLabel);
  await fillField(PICKER_INPUT_LABEL, value);
  await tap('Done');
}

export function listWheelOptions(title: string): string[] {
  return getField(title).props.items.map((item: { label: string }) => item.label);
}

/** Opens the wheel behind the control `title`, turns it to `optionLabel` and confirms. */
export async function pickOption(title: string, optionLabel: string): Promise<void> {
  await tap(title);
  const newIndex = listWheelOptions(title).indexOf(optionLabel);
  const wheel = getField(title);
  fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
  });
  await advanceTimers();
  await tap('Done');
}

export async function drawSignature(): Promise<void> {
  fireEvent(screen.getByRole('img', { name: 'Signature pad' }), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await advanceTimers();
  const movements = [20, 40, 60, 80, 100, 120].map((x) => ({ state: State.ACTIVE, x, y: x % 40 }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 10, y: 10 },
      ...movements,
      { state: State.END, x: 120, y: 0 },
    ]),
  );
}

/** Opens a customer's sheet, `monthsBack` months before the current one. */
export async function openPreview(
  monthsBack = 0,
  customerName = 'Nordlicht Energie GmbH',
): Promise<void> {
  await openTab('Timesheets');
  for (let step = 0; step < monthsBack; step++) await tap('Previous month');
  await tap(customerName);
}

export async function openCustomer(customerName = 'Nordlicht Energie GmbH'): Promise<void> {
  await openTab('Customers');
  await tap(customerName);
}

/** Opens the entry that the list labels with `day`, such as `Tue, 10 Mar 2026`. */
export async function openEntry(day = 'Tue, 10 Mar 2026'): Promise<void> {
  await openTab('Entries');
  await tap(day);
}
