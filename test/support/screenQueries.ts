import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export type HostElement = ReturnType<typeof screen.getByText>;
export type Name = string | RegExp;

// Every query skips the screens under the top one, and everything under an open dialog.

export function getButton(name: Name): HostElement {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): HostElement | null {
  return screen.queryByRole('button', { name });
}

export function getRadio(name: Name): HostElement {
  return screen.getByRole('radio', { name });
}

export function getField(label: string): HostElement {
  const fields = screen.getAllByLabelText(label).filter((element) => 'editable' in element.props);
  expect(fields).toHaveLength(1);
  return fields[0]!;
}

/** Returns the error that is rendered with the field `label`, or null. */
export function getFieldError(label: string): string | null {
  const field = getField(label);
  const message: string | undefined = field.props.accessibilityHint;
  const alerts = message === undefined ? [] : screen.queryAllByRole('alert', { name: message });
  return alerts.length > 0 ? message! : null;
}

/** Returns the first heading of the top screen, or of the open dialog. */
export function getTitle(): string {
  return screen.getAllByRole('heading')[0]!.props.children;
}

/** FlashList positions its recycled cells absolutely, so their order in the tree is arbitrary. */
function getCellTop(element: HostElement): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent!);
}

/** Returns the accessible names of the mounted list rows, top first. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByTestId('record-row')
    .sort((left, right) => getCellTop(left) - getCellTop(right))
    .map(getAccessibleLabel);
}

/** Returns the name or tag that each mounted list row starts with, top first. */
export function getRowNames(): string[] {
  return getRowLabels().map((label) => label.split(', ')[0]!);
}

export function getRow(text: string): HostElement {
  const rows = screen.getAllByTestId('record-row').filter((row) => within(row).queryByText(text));
  expect(rows).toHaveLength(1);
  return rows[0]!;
}

export function getButtonLabels(pattern: RegExp): string[] {
  return screen
    .getAllByRole('button')
    .map(getAccessibleLabel)
    .filter((label) => pattern.test(label));
}

function getAccessibleLabel(element: HostElement): string {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

/** Returns the message of the visible toast, or null. */
export function getToastText(): string | null {
  const toast = screen.queryByTestId('toast');
  return toast && within(toast).getByText(/./).props.children;
}

export function expectTextsShown(texts: string[]): void {
  expect(texts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
}
