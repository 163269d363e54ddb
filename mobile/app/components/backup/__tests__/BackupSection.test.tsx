import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { BULBUL, KINGFISHER, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { pressButton, pressButtonTwice } from 'app/__tests__/support/pressButton';
import { renderApp } from 'app/__tests__/support/renderApp';
import { createCard, openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { RESOURCES } from 'app/locales/resources';
import { createBackupText } from 'app/storage/__tests__/support';
import { selectAllCards } from 'app/storage/cardTable';

const { zh } = RESOURCES;
const EXPORT_BUTTON = /^导出备份/;
const IMPORT_BUTTON = /^导入备份/;
const BACKUP_TEXT = createBackupText(
  [BULBUL.id, KINGFISHER.id, WHITE_EYE.id, 'nipponia-nippon'].map((speciesId, index) =>
    createCard({ speciesId, note: '来自备份' }, index),
  ),
);

async function renderSettings() {
  const database = createFaultyDatabase(await openSeededDatabase([{ speciesId: BULBUL.id, note: '池塘边' }]));
  const { adapters } = await renderApp({ tab: 'Settings', database });
  return { database, backupFiles: adapters.backupFiles };
}

function createPickedFile(text: string) {
  return { status: 'picked', name: 'backup.json', bytes: new Uint8Array(Buffer.from(text)) } as const;
}

describe('export', () => {
  test('shares a dated JSON file with the notes', async () => {
    const { backupFiles } = await renderSettings();
    await pressButton(EXPORT_BUTTON);
    expect(backupFiles.shareBackup.mock.calls[0][0]).toMatchObject({
      fileName: expect.stringMatching(/^songbough-backup-\d{4}-\d\d-\d\d\.json$/),
      text: expect.stringContaining('池塘边'),
    });
  });

  test('opens one share sheet on a double tap', async () => {
    const { backupFiles } = await renderSettings();
    await pressButtonTwice(EXPORT_BUTTON);
    expect(backupFiles.shareBackup).toHaveBeenCalledTimes(1);
  });

  test('shows the date once the user has stored the file', async () => {
    await renderSettings();
    await pressButton(EXPORT_BUTTON);
    await pressButton(zh.backup.export.confirm);
    expect(await screen.findByText(/^上次导出：\d+年\d+月\d+日$/)).toBeOnTheScreen();
  });

  test('records no date when the user has not stored the file', async () => {
    await renderSettings();
    await pressButton(EXPORT_BUTTON);
    await pressButton(zh.backup.export.deny);
    expect(await screen.findByText(zh.backup.export.neverExported)).toBeOnTheScreen();
  });

  test('asks outside a modal, which iOS cannot present over a share sheet', async () => {
    await renderSettings();
    await pressButton(EXPORT_BUTTON);
    const { confirmTitle } = zh.backup.export;
    expect(await screen.findByText(confirmTitle)).toBeVisible();
    expect(
      screen.UNSAFE_queryAllByType(Modal).flatMap((modal) => within(modal).queryAllByText(confirmTitle)),
    ).toHaveLength(0);
  });

  test('reports a date that cannot be recorded', async () => {
    const { database } = await renderSettings();
    await pressButton(EXPORT_BUTTON);
    database.failWrites();
    await pressButton(zh.backup.export.confirm);
    expect(await screen.findByRole('alert')).toHaveTextContent(zh.backup.export.dateNotRecorded);
  });

  test('reports a file that cannot be written', async () => {
    const { backupFiles } = await renderSettings();
    backupFiles.shareBackup.mockRejectedValue(new Error('no space left'));
    await pressButton(EXPORT_BUTTON);
    expect(await screen.findByRole('alert')).toHaveTextContent(zh.backup.export.failed);
  });

  test('is disabled for an empty garden, whose file could replace a real backup', async () => {
    await renderApp({ tab: 'Settings' });
    expect(screen.getByRole('button', { name: EXPORT_BUTTON })).toBeDisabled();
  });
});

describe('import', () => {
  test('shows what was added, merged and skipped', async () => {
    const { backupFiles } = await renderSettings();
    backupFiles.pickDocument.mockResolvedValue(createPickedFile(BACKUP_TEXT));
    await pressButton(IMPORT_BUTTON);
    expect(await screen.findByLabelText('新增 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('合并 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('跳过 1')).toBeOnTheScreen();
    expect(screen.getByText('nipponia-nippon')).toBeOnTheScreen();
  });

  test('opens one picker on a double tap', async () => {
    const { backupFiles } = await renderSettings();
    await pressButtonTwice(IMPORT_BUTTON);
    expect(backupFiles.pickDocument).toHaveBeenCalledTimes(1);
  });

  test('shows nothing when the picker is cancelled', async () => {
    await renderSettings();
    await pressButton(IMPORT_BUTTON);
    expect(screen.queryByRole('button', { name: zh.common.close })).toBeNull();
    expect(screen.getByRole('button', { name: IMPORT_BUTTON })).toBeEnabled();
  });

  test.each([
    ['truncated', createPickedFile(BACKUP_TEXT.slice(0, -20)), /不完整/],
    ['foreign', createPickedFile('{"birds":[]}'), /不是鸣枝的备份/],
    ['oversized', { status: 'tooLarge' } as const, /超过 64 MB/],
    ['newer', createPickedFile('{"formatVersion":2}'), /请先更新应用/],
    [
      'invalid',
      createPickedFile(createBackupText([{ speciesId: BULBUL.id }])),
      /第 1 张鸟卡的“首次确认日期”/,
    ],
  ])('refuses a %s file with its cause, and changes nothing', async (_name, file, message) => {
    const { database, backupFiles } = await renderSettings();
    const expected = await selectAllCards(database);
    backupFiles.pickDocument.mockResolvedValue(file);
    await pressButton(IMPORT_BUTTON);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await selectAllCards(database)).toEqual(expected);
  });

  test('reports a file that cannot be read', async () => {
    const { backupFiles } = await renderSettings();
    backupFiles.pickDocument.mockRejectedValue(new Error('permission denied'));
    await pressButton(IMPORT_BUTTON);
    expect(await screen.findByText(zh.backup.refusal.unreadable)).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const { database, backupFiles } = await renderSettings();
    backupFiles.pickDocument.mockResolvedValue(createPickedFile(BACKUP_TEXT));
    database.failWrites();
    await pressButton(IMPORT_BUTTON);
    expect(await screen.findByText(zh.backup.import.writeFailed)).toBeOnTheScreen();
  });
});
