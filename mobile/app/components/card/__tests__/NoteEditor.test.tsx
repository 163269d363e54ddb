import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform, ScrollView } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { BULBUL, KINGFISHER } from 'app/__tests__/support/fixtureAssets';
import { pressButton } from 'app/__tests__/support/pressButton';
import { renderApp } from 'app/__tests__/support/renderApp';
import { openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { RESOURCES } from 'app/locales/resources';
import { selectCard } from 'app/storage/cardTable';

const { zh } = RESOURCES;

async function renderEditor(note = '') {
  const database = createFaultyDatabase(await openSeededDatabase([{ speciesId: BULBUL.id, note }]));
  await renderApp({
    tab: 'Garden',
    routes: [
      { name: 'CardDetail', params: { speciesId: KINGFISHER.id } },
      { name: 'CardDetail', params: { speciesId: BULBUL.id } },
    ],
    database,
  });
  const input = await screen.findByPlaceholderText(zh.card.note.placeholder);
  const readNote = async () => (await selectCard(database, BULBUL.id))?.note;
  return { database, input, readNote };
}

function pressTab(label: RegExp) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function typeText(input: ReactTestInstance, text: string) {
  return act(async () => fireEvent.changeText(input, text));
}

describe('NoteEditor', () => {
  // React Navigation releases a removal guard in a promise after the unmount.
  afterEach(() => act(async () => screen.unmount()));

  test('shows the stored note with its length in code points', async () => {
    const { input } = await renderEditor('池塘🐦');
    expect(input).toHaveDisplayValue('池塘🐦');
    expect(screen.getByText('已保存 · 3 / 2000')).toBeOnTheScreen();
  });

  test('never writes to the input during composition', async () => {
    const { input } = await renderEditor('清晨');
    await typeText(input, '清晨chi tang');
    await screen.findByText('已保存 · 10 / 2000');
    expect(input).toBeOnTheScreen();
    expect(input).toHaveProp('defaultValue', '清晨');
    expect(input).not.toHaveProp('value');
    expect(input).not.toHaveProp('maxLength');
  });

  test('makes the typed text the default value when the font scale changes', async () => {
    const { input } = await renderEditor('清晨');
    await typeText(input, '清晨在池塘边');
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } }));
    await screen.findByText('已保存 · 6 / 2000');
    expect(screen.getByPlaceholderText(zh.card.note.placeholder)).toHaveProp('defaultValue', '清晨在池塘边');
  });

  describe('saves', () => {
    test('on a pause', async () => {
      const { input, readNote } = await renderEditor();
      await typeText(input, '池塘边');
      await screen.findByText('已保存 · 3 / 2000');
      expect(await readNote()).toBe('池塘边');
    });

    test('on blur', async () => {
      const { input, readNote } = await renderEditor();
      await typeText(input, '池塘边');
      await act(async () => fireEvent(input, 'blur'));
      expect(await readNote()).toBe('池塘边');
    });

    test('on back', async () => {
      const { input, readNote } = await renderEditor();
      await typeText(input, '池塘边');
      await pressButton(zh.common.back);
      expect(screen.getByRole('heading', { name: zh.card.speciesTitle })).toBeOnTheScreen();
      expect(await readNote()).toBe('池塘边');
    });

    test('when the app goes to the background', async () => {
      const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
      const { input, readNote } = await renderEditor();
      await typeText(input, '池塘边');
      await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
      expect(await readNote()).toBe('池塘边');
    });
  });

  test('a double tap on Back during a save closes one screen', async () => {
    const { input } = await renderEditor();
    const backButton = screen.getByRole('button', { name: zh.common.back });
    await typeText(input, '池塘边');
    fireEvent.press(backButton);
    await act(async () => fireEvent.press(backButton));
    expect(screen.getByRole('heading', { name: zh.card.speciesTitle })).toBeOnTheScreen();
  });

  describe('a failed save', () => {
    async function renderFailedSave() {
      const editor = await renderEditor('甲');
      editor.database.failWrites();
      await typeText(editor.input, '甲乙');
      await screen.findByText(zh.card.note.saveFailed);
      return editor;
    }

    test('is stored by Retry', async () => {
      const { database, readNote } = await renderFailedSave();
      database.clearFaults();
      await pressButton(zh.common.retry);
      expect(await readNote()).toBe('甲乙');
      expect(screen.queryByText(zh.card.note.saveFailed)).toBeNull();
    });

    test('makes Back ask, and keeps the text on Cancel', async () => {
      const { input } = await renderFailedSave();
      await pressButton(zh.common.back);
      await pressButton(zh.common.cancel);
      expect(input).toBeOnTheScreen();
      expect(input).toHaveDisplayValue('甲乙');
    });

    test('can be discarded', async () => {
      const { readNote } = await renderFailedSave();
      await pressButton(zh.common.back);
      await pressButton(zh.card.note.discard);
      expect(await screen.findByRole('heading', { name: zh.card.speciesTitle })).toBeOnTheScreen();
      expect(await readNote()).toBe('甲');
    });
  });

  describe('the length limit', () => {
    test('names the excess and keeps the stored note', async () => {
      const { input, readNote } = await renderEditor('甲');
      await typeText(input, '鸟'.repeat(2003));
      await act(async () => fireEvent(input, 'blur'));
      expect(screen.getByRole('alert')).toHaveTextContent('超出 3 字，删减后才能保存。');
      expect(await readNote()).toBe('甲');
    });

    test('makes Back ask', async () => {
      const { input } = await renderEditor();
      await typeText(input, '鸟'.repeat(2001));
      await pressButton(zh.common.back);
      expect(await screen.findByText(zh.card.note.leaveTitle)).toBeOnTheScreen();
    });

    test('lets a joined note be shortened', async () => {
      const { input } = await renderEditor('鸟'.repeat(2500));
      await typeText(input, '鸟'.repeat(2400));
      expect(await screen.findByText('已保存 · 2400 / 2000')).toBeOnTheScreen();
    });
  });

  describe('on return from another tab', () => {
    test('shows a note that changed meanwhile', async () => {
      const { database } = await renderEditor('甲');
      await pressTab(/^设置/);
      await database.executeStatement('UPDATE cards SET note = ?', ['甲乙']);
      await pressTab(/^鸟园/);
      expect(await screen.findByDisplayValue('甲乙')).toBeOnTheScreen();
    });

    test('reports a note that cannot be read', async () => {
      const { database } = await renderEditor('甲');
      await pressTab(/^设置/);
      database.failReads();
      await pressTab(/^鸟园/);
      expect(await screen.findByText(zh.card.note.loadFailed)).toBeOnTheScreen();
    });
  });

  test('makes an undo in another tab ask before it deletes text that could not be saved', async () => {
    const { adapters } = await renderApp({
      tab: 'Garden',
      routes: [{ name: 'CardDetail', params: { speciesId: BULBUL.id } }],
    });
    await pressTab(/^聆听$/);
    await pressButton(zh.listen.start);
    await screen.findByLabelText(zh.listen.stop);
    await act(async () => adapters.audio.emitBirdsong(12));
    await pressButton('确认白头鹎');
    await pressButton(zh.common.back);
    await pressTab(/^鸟园/);
    await typeText(await screen.findByPlaceholderText(zh.card.note.placeholder), '鸟'.repeat(2001));

    await pressTab(/^聆听$/);
    await pressButton('撤销确认白头鹎');

    expect(await screen.findByText(zh.candidates.undoDialog.title)).toBeOnTheScreen();
  });

  test('scrolls to the editor when the keyboard opens', async () => {
    const { input } = await renderEditor();
    fireEvent(input, 'layout', { nativeEvent: { layout: { y: 560 } } });
    await act(async () => {
      const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 344 } });
    });
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 560 });
  });
});
