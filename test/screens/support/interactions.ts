import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButtonTwice } from 'app/__tests__/support/pressButton';
import { RESOURCES } from 'app/locales/resources';
import { FAKE_PASSWORD } from '../../fake/createFakeServer';
import { flushTasks } from './community';

export const { zh, ja } = RESOURCES;

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushTasks();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function doublePressButton(name: string | RegExp) {
  await pressButtonTwice(name);
  await flushTasks();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushTasks();
}

export async function signIn(username: string, password = FAKE_PASSWORD) {
  await typeText(zh.account.fields.username, username);
  await typeText(zh.account.fields.password, password);
  await pressButton(zh.account.signIn);
}

export async function signOut() {
  await pressButton(zh.account.signOut.action);
  await pressButton(zh.account.signOut.confirm);
}

export function goBack() {
  return pressButton(zh.common.back);
}

export function openTab(tab: keyof typeof zh.common.tabs, language: keyof typeof RESOURCES = 'zh') {
  // React Navigation gives its tabs the button role on iOS.
  return pressControl(
    Platform.OS === 'ios' ? 'button' : 'tab',
    new RegExp(`^${RESOURCES[language].common.tabs[tab]}`),
  );
}
