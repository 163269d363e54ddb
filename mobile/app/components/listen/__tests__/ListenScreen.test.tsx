import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';
import { createFakeAudioAdapters } from 'app/__tests__/support/fakeAudio';
import { renderApp } from 'app/__tests__/support/renderApp';
import type { MicrophonePermission } from 'app/adapters/audio';
import { identifyBirds, pressButton, recordBirdsong, zh } from 'app/components/listen/__tests__/support';

// React Navigation gives tabs the button role on iOS.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

let audio = createFakeAudioAdapters();

beforeEach(() => {
  jest.clearAllMocks();
  audio = createFakeAudioAdapters();
});

function renderListen() {
  return renderApp({ adapters: { audio } });
}

async function emitAppState(appState: AppStateStatus): Promise<void> {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
}

async function pressTab(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(TAB_ROLE, { name: new RegExp(name) })));
}

describe('at rest', () => {
  test('the daily bird is shown with its credit, above the reminder', async () => {
    await renderListen();
    expect(screen.getByRole('button', { name: /^每日一鸟：(白头鹎|普通翠鸟)$/ })).toBeVisible();
    expect(screen.getByText(/Gould.*CC BY-SA/)).toBeVisible();
    expect(screen.getByText(zh.listen.reminder)).toBeVisible();
  });

  test('the model loads unprompted, after the screen has rendered', async () => {
    let wasScreenRendered = false;
    audio.loadClassifier.mockImplementation(async () => {
      wasScreenRendered = screen.queryByRole('button', { name: zh.listen.start }) !== null;
      return { classifyWindow: audio.classifyWindow };
    });
    await renderListen();
    await waitFor(() => expect(audio.loadClassifier).toHaveBeenCalled());
    expect(wasScreenRendered).toBe(true);
  });

  test('a failed model load is shown until a retry succeeds', async () => {
    audio.loadClassifier.mockRejectedValueOnce(new Error('disk full'));
    await renderListen();
    expect(await screen.findByText(zh.listen.modelFailed)).toBeVisible();
    await pressButton(zh.common.retry);
    expect(screen.queryByText(zh.listen.modelFailed)).toBeNull();
  });

  test('the last outcome can be opened again', async () => {
    await renderListen();
    await identifyBirds(audio);
    await pressButton(zh.common.back);
    await pressButton(zh.listen.lastOutcome);
    expect(screen.getByRole('button', { name: '确认白头鹎' })).toBeVisible();
  });
});

describe('without the permission', () => {
  async function denyPermission(permission: MicrophonePermission) {
    audio.microphone.getPermission.mockResolvedValue(permission);
    audio.microphone.requestPermission.mockResolvedValue(permission);
    const app = await renderListen();
    await pressButton(zh.listen.start);
    return app;
  }

  test.each(['requestable', 'blocked'] as const)(
    'the %s explanation links to the system settings',
    async (permission) => {
      const { adapters } = await denyPermission(permission);
      expect(screen.getByText(zh.listen.permission[permission])).toBeVisible();
      await pressButton(zh.common.openSettings);
      expect(adapters.device.openSystemSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('asking again records once the user agrees', async () => {
    await denyPermission('requestable');
    audio.microphone.requestPermission.mockResolvedValue('granted');
    await pressButton(zh.listen.permission.request);
    expect(audio.isMicrophoneOpen()).toBe(true);
  });

  test('the explanation is gone on return from granting it in the system settings', async () => {
    await denyPermission('blocked');
    audio.microphone.getPermission.mockResolvedValue('granted');
    await emitAppState('active');
    expect(screen.queryByText(zh.listen.permission.title)).toBeNull();
  });
});

describe('while recording', () => {
  test('the ring and the countdown follow the samples', async () => {
    await renderListen();
    await recordBirdsong(audio, 3);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    expect(screen.getByText('正在聆听 · 还剩 9 秒')).toBeVisible();
  });

  test('the birds heard so far are listed', async () => {
    await renderListen();
    await recordBirdsong(audio, 4);
    expect(screen.getByText('白头鹎')).toBeVisible();
  });

  test('each row of the spectrogram is an in-memory bitmap that is not cached', async () => {
    await renderListen();
    await recordBirdsong(audio, 4);
    const expectedProps = { cachePolicy: 'none', source: { uri: expect.stringMatching(/^data:image\//) } };
    const bitmaps = screen.getByRole('img', { name: zh.listen.spectrogram.live }).findAllByType(Image);
    expect(bitmaps.map((bitmap) => bitmap.props)).toMatchObject([expectedProps, expectedProps]);
  });

  test('a buffer renders neither a complete row nor the record button again', async () => {
    await renderListen();
    await recordBirdsong(audio, 3.5);
    const getRowProps = () =>
      screen.getByRole('img', { name: zh.listen.spectrogram.live }).findAllByType(Image)[0].props;
    const getButtonProps = () => screen.getByRole('button', { name: zh.listen.stop }).props;
    const [rowProps, buttonProps] = [getRowProps(), getButtonProps()];

    await act(async () => audio.emitBirdsong(0.3));

    expect(getRowProps()).toBe(rowProps);
    expect(getButtonProps()).toBe(buttonProps);
  });

  test('the screen reader announces the start and then stays silent', async () => {
    await renderListen();
    await recordBirdsong(audio, 4);
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [zh.listen.announcement.recording],
    ]);
  });

  test('Candidates opens when the ring closes', async () => {
    await renderListen();
    await recordBirdsong(audio, 12);
    expect(await screen.findByRole('heading', { name: zh.candidates.title })).toBeVisible();
  });

  test('going to the background before 3 s offers a retry that records', async () => {
    await renderListen();
    await recordBirdsong(audio, 1);
    await emitAppState('background');
    expect(screen.getByRole('alert')).toHaveTextContent(zh.listen.recordingFailure.interrupted);
    await pressButton(zh.common.retry);
    expect(audio.isMicrophoneOpen()).toBe(true);
  });

  test('leaving the tab releases the microphone and keeps the outcome for the return', async () => {
    await renderListen();
    await recordBirdsong(audio, 4);

    await pressTab(zh.common.tabs.settings);
    expect(audio.isMicrophoneOpen()).toBe(false);
    expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName(zh.common.tabs.settings);

    await pressTab(zh.common.tabs.listen);
    expect(await screen.findByText('聆听被打断了，只分析了前 4 秒。')).toBeVisible();
  });

  test('Cancel returns to the idle screen', async () => {
    await renderListen();
    await recordBirdsong(audio, 4);
    await pressButton(zh.common.cancel);
    expect(screen.getByText(zh.listen.status.idle)).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('the back button cancels', async () => {
      await renderListen();
      await recordBirdsong(audio, 4);
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(audio.isMicrophoneOpen()).toBe(false);
      expect(screen.getByText(zh.listen.status.idle)).toBeVisible();
    });
  }
});

describe('after recording', () => {
  test('a model that is still loading is named as the reason for the wait', async () => {
    audio.loadClassifier.mockReturnValue(new Promise(() => undefined));
    await renderListen();
    await recordBirdsong(audio, 3);
    await pressButton(zh.listen.stop);
    expect(screen.getByText(zh.listen.status.loadingModel)).toBeVisible();
  });

  test('a failed analysis is retried without recording again', async () => {
    audio.loadClassifier.mockRejectedValue(new Error('out of memory'));
    await renderListen();
    await recordBirdsong(audio, 3);
    await pressButton(zh.listen.stop);
    expect(screen.getByRole('alert')).toHaveTextContent(zh.listen.analysisFailed);

    audio.loadClassifier.mockResolvedValue({ classifyWindow: audio.classifyWindow });
    await pressButton(zh.listen.retryAnalysis);

    expect(await screen.findByRole('button', { name: '确认白头鹎' })).toBeVisible();
  });
});

describe('importing', () => {
  test('the file is named during its analysis, which can be cancelled', async () => {
    audio.decoder.decodeAudio.mockReturnValue(new Promise(() => undefined));
    await renderListen();
    await pressButton(zh.listen.import);
    expect(screen.getByText('clip.wav')).toBeVisible();
    await pressButton(zh.common.cancel);
    expect(screen.getByText(zh.listen.status.idle)).toBeVisible();
  });

  test('an unsupported file offers the choice of another', async () => {
    audio.decoder.decodeAudio.mockRejectedValueOnce(new Error('not audio'));
    await renderListen();
    await pressButton(zh.listen.import);
    expect(await screen.findByRole('alert')).toHaveTextContent(zh.listen.clip.failure.unsupported);
    await pressButton(zh.listen.clip.chooseAnother);
    expect(await screen.findByText(zh.candidates.referenceOnly)).toBeVisible();
  });
});
