import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('keyValueStore on %s', platform => {
  let phone;
  let keyValueStore;

  beforeEach(() => {
    phone = installNativeModules(platform);
    keyValueStore =
      require('../../src/native/keyValueStore').createKeyValueStore();
  });

  test('reads back what it stored', async () => {
    await keyValueStore.multiSet([['title', 'वीज बिल']]);

    expect(await keyValueStore.getItem('title')).toBe('वीज बिल');
  });

  test('resolves null for a missing key', async () => {
    expect(await keyValueStore.getItem('missing')).toBeNull();
  });

  test('removes only the given keys', async () => {
    phone.keyValueStore.items.set('first', '1').set('second', '2');

    await keyValueStore.multiRemove(['first']);

    expect(await keyValueStore.getAllKeys()).toEqual(['second']);
  });

  test.each(['multiSet', 'multiRemove'])(
    '%s accepts an empty batch',
    async methodName => {
      await expect(keyValueStore[methodName]([])).resolves.toBeUndefined();
    },
  );

  test.each([
    ['multiSet', [['key', 'value']]],
    ['multiRemove', ['key']],
  ])(
    '%s rejects with an Error when the disk is full',
    async (methodName, batch) => {
      const nativeError = { message: 'Disk is full' };
      phone.keyValueStore.nativeModule[methodName].mockImplementation(
        (_, callback) =>
          callback(platform === 'ios' ? [nativeError] : nativeError),
      );

      await expect(keyValueStore[methodName](batch)).rejects.toThrow(
        'Disk is full',
      );
    },
  );
});
