// What a user does and sees. Each action waits until the app has settled.
import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './device';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getOption(name: Name) {
  return screen.getByRole('radio', { name });
}

/** The list recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element): number {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns what a screen reader says for each row of Records, from the top. */
export function getRowLabels(): string[] {
  const rows = screen
    .queryAllByTestId('record-row')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second));
  return rows.map((row) => row.props.accessibilityLabel);
}

export async function pressControl(role: 'button' | 'radio' | 'tab' | 'checkbox' | 'switch', name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl('button', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Replaces the text of a field, and leaves the field focused. */
export async function typeText(label: Name, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await typeText(label, text);
    fireEvent(screen.getByLabelText(label), 'blur');
  }
}

export async function pickDate(fieldName: RegExp, isoDate: string) {
  await pressButtons(fieldName);
  await typeText('Date picker', isoDate);
  await pressButtons(fieldName);
}

export async function addRecord(amount: string) {
  await pressButtons('Add record');
  await typeText('Amount', amount);
  await pressButtons('Save');
}

export async function openSetting(name: RegExp) {
  await openTab('Settings');
  await pressButtons(name);
}

export function openCalculator(name: RegExp) {
  return pressButtons('Zakat Calculator', name);
}

export function tickHaul() {
  return pressControl('checkbox', /^Held for one lunar year/);
}

export function getResultPanel() {
  return screen.getByTestId('zakat-result');
}

export async function createBackup(password: string) {
  await openSetting(/^Back up/);
  await fillFields({ Password: password, 'Repeat password': password });
  await pressButtons('Create backup');
}

export async function enterBackupPassword(password: string) {
  await typeText('Password', password);
  await pressButtons('Open backup');
}

export async function confirmReset() {
  await typeText('Type RESET to confirm', 'RESET');
  await pressButtons('Erase all data');
}
