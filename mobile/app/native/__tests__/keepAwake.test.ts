import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setKeepAwake } from 'app/native/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('the lock is released under the tag that acquired it', () => {
  setKeepAwake(true);
  setKeepAwake(false);
  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['listening']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['listening']]);
});
