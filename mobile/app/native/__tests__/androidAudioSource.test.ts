import { readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../../package.json';

test('the installed expo-audio streams from a source without noise suppression', () => {
  const packageDirectory = path.dirname(require.resolve('expo-audio/package.json'));
  const source = readFileSync(
    path.join(packageDirectory, 'android/src/main/java/expo/modules/audio/AudioStream.kt'),
    'utf8',
  );
  expect(source.match(/AudioSource\.\w+/g)).toEqual(['AudioSource.VOICE_RECOGNITION']);
});

test('Android builds expo-audio from the patched source instead of its prebuilt archive', () => {
  expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-audio');
});
