import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  ALPINE_LEAF_WARBLER,
  BULBUL,
  GARDEN_WARBLER,
  HUMAN_VOICE_CLASS_INDEX,
  KINGFISHER,
} from 'app/__tests__/support/fixtureAssets';
import { renderApp, type RenderOptions } from 'app/__tests__/support/renderApp';
import { identifyBirds, pressButton, zh } from 'app/components/listen/__tests__/support';
import { createChirps, wrapMono } from 'app/recognition/__tests__/signals';
import { selectAllCards } from 'app/storage/cardTable';
import { PALETTES } from 'app/theme/palette';

async function openCandidates(scoresByClassIndex: Record<number, number>, options?: RenderOptions) {
  const app = await renderApp(options);
  app.adapters.audio.setScores(scoresByClassIndex);
  await identifyBirds(app.adapters.audio);
  return app;
}

function getRowLabels(): string[] {
  return screen.getAllByRole('button', { name: /非准确率/ }).map((row) => row.props.accessibilityLabel);
}

describe('rows', () => {
  test('give both names and a labelled score, best first, under the warning', async () => {
    await openCandidates({ [BULBUL.classIndex]: 0.47, [GARDEN_WARBLER.classIndex]: 0.91 });
    expect(screen.getByText(zh.candidates.warning)).toBeVisible();
    expect(getRowLabels()).toEqual([
      expect.stringContaining('庭园林莺, Sylvia borin, 分数 0.91，非准确率'),
      expect.stringContaining('白头鹎, Pycnonotus sinensis, 分数 0.47，非准确率'),
    ]);
  });

  test('show the spectrogram of the best window', async () => {
    await openCandidates({ [BULBUL.classIndex]: 0.9 });
    const spectrogram = screen.getByRole('img', { name: '第 0 到 3 秒的声谱图' });
    expect(spectrogram.findByProps({ cachePolicy: 'none' }).props.source.uri).toMatch(/^data:image\//);
  });

  test.each([
    ['新鸟种', []],
    ['已确认 3 次', [{ speciesId: BULBUL.id, confirmCount: 3 }]],
    ['待解锁', [{ speciesId: BULBUL.id, unlocked: false, source: 'backup' as const }]],
  ])('mark the state of the card as %s', async (expectedMark, cards) => {
    await openCandidates({ [BULBUL.classIndex]: 0.9 }, { cards });
    expect(screen.getByText(expectedMark)).toBeVisible();
  });

  test.each([
    ['china', '中国有记录', PALETTES.light.accent],
    ['both', '中国有记录', PALETTES.light.accent],
    ['japan', '未见于日本名录', PALETTES.light.accentFill],
  ] as const)(
    'under the %s checklist, mark a bird of China as %s and style Confirm to match',
    async (checklist, expectedMark, backgroundColor) => {
      await openCandidates({ [ALPINE_LEAF_WARBLER.classIndex]: 0.9 }, { settings: { checklist } });
      expect(screen.getByText(expectedMark)).toBeVisible();
      expect(screen.getByRole('button', { name: '确认华西柳莺', disabled: false })).toHaveStyle({
        backgroundColor,
      });
    },
  );

  test('open the species without unlocking it', async () => {
    const { database } = await openCandidates({ [BULBUL.classIndex]: 0.9 });
    await pressButton(/^白头鹎, /);
    expect(screen.queryByRole('heading', { name: zh.candidates.title })).toBeNull();
    expect(screen.getByText(BULBUL.scientificName)).toBeVisible();
    expect(await selectAllCards(database)).toEqual([]);
  });
});

test('the screen reader announces the number of candidates and the best one', async () => {
  await openCandidates({ [BULBUL.classIndex]: 0.9, [KINGFISHER.classIndex]: 0.2 });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '找到 2 个候选鸟种，第一个是白头鹎',
  );
});

test('voices are mentioned beside a result', async () => {
  await openCandidates({ [BULBUL.classIndex]: 0.2, [HUMAN_VOICE_CLASS_INDEX]: 0.95 });
  expect(screen.getByText(zh.candidates.notice.otherSound.human)).toBeVisible();
  expect(getRowLabels()).toHaveLength(1);
});

describe('the empty result', () => {
  test('advises a closer and quieter attempt', async () => {
    await openCandidates({});
    expect(screen.getByText(zh.candidates.empty.message)).toBeVisible();
  });

  test.each([
    ['no signal', wrapMono(new Float32Array(144_000)), zh.candidates.notice.noSignal.mic],
    ['a low sample rate', wrapMono(createChirps(3, 16_000), 16_000), zh.candidates.notice.lowSampleRate.mic],
  ])('names %s as its cause', async (_, input, expectedNotice) => {
    const { audio } = (await renderApp()).adapters;
    audio.setScores({});
    await pressButton(zh.listen.start);
    await act(async () => audio.emitAudio(input));
    await pressButton(zh.listen.stop);
    expect(await screen.findByText(zh.candidates.empty.title)).toBeVisible();
    expect(screen.getByText(expectedNotice)).toBeVisible();
  });
});

test('"listen again" starts a recording each time', async () => {
  const { audio } = (await openCandidates({})).adapters;
  await pressButton(zh.candidates.listenAgain);
  await act(async () => audio.emitBirdsong(3));
  await pressButton(zh.listen.stop);
  await pressButton(zh.candidates.listenAgain);
  expect(audio.microphone.openStream).toHaveBeenCalledTimes(3);
});

describe('an imported clip', () => {
  test('is listed for reference only, without Confirm', async () => {
    await renderApp();
    await pressButton(zh.listen.import);
    expect(await screen.findByText(zh.candidates.referenceOnly)).toBeVisible();
    expect(getRowLabels()).toHaveLength(1);
    expect(screen.queryByRole('button', { name: /^确认/ })).toBeNull();
  });

  test('can be followed by another', async () => {
    const { audio } = (await renderApp()).adapters;
    await pressButton(zh.listen.import);
    await screen.findByText(zh.candidates.referenceOnly);
    audio.setScores({ [KINGFISHER.classIndex]: 0.8 });
    await pressButton(zh.candidates.importAnother);
    expect(await screen.findByRole('button', { name: /^普通翠鸟, / })).toBeVisible();
  });
});
