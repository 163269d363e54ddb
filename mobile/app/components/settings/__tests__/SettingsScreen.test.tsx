import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from 'app/__tests__/support/fakeDevice';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { fixtureAssets } from 'app/__tests__/support/fixtureAssets';
import { renderApp } from 'app/__tests__/support/renderApp';
import { openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { RESOURCES } from 'app/locales/resources';

const { zh, ja } = RESOURCES;

function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
}

test('starts in Japanese on a Japanese device', async () => {
  await renderApp({ tab: 'Settings', adapters: { device: createFakeDevice('ja') } });

  expect(screen.getByRole('heading', { name: ja.settings.title })).toBeOnTheScreen();
});

test('switches the language at once', async () => {
  await renderApp({ tab: 'Settings' });

  pressControl('radio', '日本語');

  expect(await screen.findByRole('heading', { name: ja.settings.title })).toBeOnTheScreen();
});

test('the checklist follows the language until one is selected', async () => {
  await renderApp({ tab: 'Settings' });

  pressControl('radio', '日本語');

  expect(
    await screen.findByRole('radio', { name: ja.settings.checklist.japan, checked: true }),
  ).toBeOnTheScreen();
});

test('a selected checklist survives a language change', async () => {
  await renderApp({ tab: 'Settings' });

  pressControl('radio', zh.settings.checklist.both);
  pressControl('radio', '日本語');

  expect(
    await screen.findByRole('radio', { name: ja.settings.checklist.both, checked: true }),
  ).toBeOnTheScreen();
});

test('the QR default survives a restart', async () => {
  const { adapters, unmount } = await renderApp({ tab: 'Settings' });
  pressControl('switch', zh.settings.images.qrDefault);
  await screen.findByRole('switch', { checked: true });
  unmount();

  await renderApp({ tab: 'Settings', adapters });

  expect(screen.getByRole('switch', { name: zh.settings.images.qrDefault })).toBeChecked();
});

test('reports a setting that could not be saved', async () => {
  const database = createFaultyDatabase(await openSeededDatabase([]));
  await renderApp({ tab: 'Settings', database });
  database.failWrites();

  pressControl('radio', '日本語');

  expect(await screen.findByRole('alert', { name: zh.settings.saveFailed })).toBeOnTheScreen();
});

test.each(Object.values(zh.help))('opens the help article $title', async ({ title, sections }) => {
  await renderApp({ tab: 'Settings' });

  pressControl('button', title);

  expect(await screen.findByText(sections[0].body)).toBeOnTheScreen();
});

test.each([
  ['artwork', /John Gould/, 'Works by John Gould.'],
  ['fonts', /Noto Serif SC/, 'SIL Open Font License'],
  ['libraries', /react/, 'MIT License'],
])('shows the full text of a licence under %s', async (topic, entryName, expectedText) => {
  await renderApp({ tab: 'Settings', routes: [{ name: 'Licences', params: { topic } }] });

  fireEvent.press(await screen.findByRole('button', { name: entryName }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('lists a library without a version by its licence alone', async () => {
  const library = { name: 'LiteRT', version: '', licence: 'Apache-2.0', text: 'Apache License' };
  await renderApp({
    tab: 'Settings',
    routes: [{ name: 'Licences', params: { topic: 'libraries' } }],
    assets: { ...fixtureAssets, loadLibraryLicences: () => [library] },
  });

  expect(await screen.findByText('Apache-2.0')).toBeOnTheScreen();
});

test('shows no feedback row when no contact is configured', async () => {
  await renderApp({ tab: 'Settings' });

  expect(screen.queryByText(zh.settings.about.feedback)).toBeNull();
});

test.each([
  ['team@example.org', 'mailto:team@example.org'],
  ['https://example.org/feedback', 'https://example.org/feedback'],
])('opens the feedback contact %s', async (feedbackContact, expectedUrl) => {
  const { adapters } = await renderApp({ tab: 'Settings', config: { feedbackContact } });

  pressControl('button', new RegExp(zh.settings.about.feedback));

  expect(adapters.device.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('offers the contact for copying when no app opens it', async () => {
  const { adapters } = await renderApp({ tab: 'Settings', config: { feedbackContact: 'team@example.org' } });
  adapters.device.openUrl.mockRejectedValue(new Error('No activity handles the intent'));

  pressControl('button', new RegExp(zh.settings.about.feedback));

  expect(await screen.findByText(zh.settings.about.feedbackFailed)).toBeOnTheScreen();
});
