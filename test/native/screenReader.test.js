import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('screenReader on %s', platform => {
  let phone;
  let screenReader;

  beforeEach(() => {
    phone = installNativeModules(platform);
    screenReader =
      require('../../src/native/screenReader').createScreenReader();
  });

  test.each([true, false])('isEnabled resolves %s', async isEnabled => {
    phone.screenReader.setEnabled(isEnabled);

    expect(await screenReader.isEnabled()).toBe(isEnabled);
  });

  test('reports changes until the listener is removed', () => {
    const listener = jest.fn();
    const unsubscribe = screenReader.subscribe(listener);

    phone.screenReader.setEnabled(true);
    unsubscribe();
    phone.screenReader.setEnabled(false);

    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('queues an announcement behind current speech', () => {
    screenReader.announce('Saved');

    expect(phone.screenReader.announce).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });

  test('moves the focus to an element', () => {
    const element = { nativeTag: 12 };

    screenReader.focusElement(element);

    expect(phone.screenReader.sendEvent).toHaveBeenCalledWith(element, 'focus');
  });

  test('ignores the ref of an unmounted element', () => {
    screenReader.focusElement(null);

    expect(phone.screenReader.sendEvent).not.toHaveBeenCalled();
  });
});
