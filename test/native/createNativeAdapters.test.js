import { createFakePhone } from '../fakes/createFakePhone';
import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

function listMembers(adapters) {
  return Object.entries(adapters)
    .flatMap(([adapterName, adapter]) =>
      Object.entries(adapter).map(
        ([name, member]) => `${adapterName}.${name}: ${typeof member}`,
      ),
    )
    .sort();
}

test.each(PLATFORMS)(
  'the adapters on %s have exactly the members of their stand-ins',
  platform => {
    installNativeModules(platform);
    const {
      createNativeAdapters,
    } = require('../../src/native/createNativeAdapters');

    expect(listMembers(createNativeAdapters())).toEqual(
      listMembers(createFakePhone().adapters),
    );
  },
);
