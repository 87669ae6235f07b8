import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  getField,
  getRadio,
  getRow,
  type HostElement,
  type Name,
} from './screenQueries';

/** Runs `action`, then the promises, immediate timers and renders that it starts. */
export async function performAction(action: () => void): Promise<void> {
  await act(async () => {
    // Not awaited: an event handler's promise stays pending while a write is delayed.
    action();
  });
  await advanceTime(0);
}

/** Advances the fake clock. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function pressElement(element: HostElement): Promise<void> {
  return performAction(() => fireEvent.press(element));
}

/** Presses the buttons one after another. */
export async function pressButton(...names: Name[]): Promise<void> {
  for (const name of names) await pressElement(getButton(name));
}

/** An empty list has two Add buttons. This presses the last, which is the floating one. */
export function pressAddButton(): Promise<void> {
  return pressElement(screen.getAllByRole('button', { name: /^Add / }).at(-1)!);
}

/** Opens the list behind the Home card `cardTitle`, then its form for a new record. */
export async function openNewForm(cardTitle: string): Promise<void> {
  await pressButton(cardTitle);
  await pressAddButton();
}

/** Opens the list behind the Home card `cardTitle`, then the row that shows `rowText`. */
export async function openDetail(cardTitle: string, rowText: string): Promise<void> {
  await pressButton(cardTitle);
  await pressRow(rowText);
}

export async function openEditForm(cardTitle: string, rowText: string): Promise<void> {
  await openDetail(cardTitle, rowText);
  await pressButton('Edit');
}

/** Delivers both presses before the next render. */
export function doublePress(element: HostElement): Promise<void> {
  return performAction(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

export function selectRadio(name: Name): Promise<void> {
  return pressElement(getRadio(name));
}

export function toggleSwitch(name: string): Promise<void> {
  return pressElement(screen.getByRole('switch', { name }));
}

/** Replaces the text of each field, which is identified by its label. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireFieldEvent(label, 'changeText', text);
  }
}

export function fireFieldEvent(label: string, eventName: string, data?: unknown): Promise<void> {
  return performAction(() => fireEvent(getField(label), eventName, data));
}

export function pressRow(text: string): Promise<void> {
  return pressElement(getRow(text));
}

export function longPressRow(text: string): Promise<void> {
  return performAction(() => fireEvent(getRow(text), 'longPress'));
}

/** Fires Swipeable's callback. The gesture itself needs a layout, which Jest does not compute. */
export function swipeRow(text: string): Promise<void> {
  return performAction(() => fireEvent(getRow(text), 'swipeableOpenStartDrag', 'left'));
}

/** Chooses the screen-reader action that the row offers under `label`. */
export function fireRowAction(row: HostElement, label: string): void {
  const actions: { name: string; label: string }[] = row.props.accessibilityActions;
  const actionName = actions.find((action) => action.label === label)?.name;
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function pressOutsideDialog(): Promise<void> {
  return pressButton('Close dialog');
}
