import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createBackupFiles } from 'app/native/backupFiles';
import { shareFile } from 'app/native/shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'songbough-backup-2027-01-08.json', text: '{"note":"池塘边"}' };
const mockedShareAsync = jest.mocked(shareAsync);

function getSharedFile(callIndex = 0) {
  return new File(mockedShareAsync.mock.calls[callIndex][0]);
}

beforeEach(() => {
  mockedShareAsync.mockReset();
});

test('the share sheet receives a complete file with the given name', async () => {
  let received;
  mockedShareAsync.mockImplementation(async (uri) => {
    const file = new File(uri);
    received = { fileName: file.name, text: await file.text() };
  });
  await createBackupFiles().shareBackup(BACKUP);
  expect(received).toEqual(BACKUP);
});

test('the MIME type and the iPad anchor are passed on', async () => {
  const anchor = { x: 90, y: 300, width: 640, height: 60 };
  await createBackupFiles().shareBackup(BACKUP, anchor);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:/), {
    mimeType: 'application/json',
    anchor,
  });
});

test('the file still exists when sharing resolves, because a receiver may read it later', async () => {
  await createBackupFiles().shareBackup(BACKUP);
  expect(getSharedFile().exists).toBe(true);
});

test('the file is gone after the next share', async () => {
  const backupFiles = createBackupFiles();
  await backupFiles.shareBackup(BACKUP);
  await backupFiles.shareBackup({ ...BACKUP, fileName: 'other.json' });
  expect(getSharedFile(0).exists).toBe(false);
});

test('the file is gone after the next launch', async () => {
  await createBackupFiles().shareBackup(BACKUP);
  createBackupFiles();
  expect(getSharedFile().exists).toBe(false);
});

test('the file is deleted when the sheet fails to open', async () => {
  mockedShareAsync.mockRejectedValue(new Error('no activity'));
  await expect(createBackupFiles().shareBackup(BACKUP)).rejects.toThrow('no activity');
  expect(getSharedFile().exists).toBe(false);
});

test('a file that could not be written is not shared', async () => {
  const writeFile = jest.fn().mockRejectedValue(new Error('no space left'));
  await expect(shareFile({ fileName: 'a.png', mimeType: 'image/png', writeFile })).rejects.toThrow(
    'no space left',
  );
  expect(shareAsync).not.toHaveBeenCalled();
});
