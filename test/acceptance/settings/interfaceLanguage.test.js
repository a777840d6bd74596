import { screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';
import de from '../../../src/i18n/locales/de.json';
import mr from '../../../src/i18n/locales/mr.json';
import ur from '../../../src/i18n/locales/ur.json';
import {
  createSetUpPhone,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { queryButton, queryHeading } from '../../support/screenQueries';
import {
  finishSpeech,
  pressButtons,
  receivePhoto,
  receiveText,
} from '../../support/userActions';

/** The `direction` style that `element` has or inherits, which stops at a modal. */
function getLayoutDirection(element) {
  if (!element || element.type === 'Modal') {
    return 'ltr';
  }
  return (
    StyleSheet.flatten(element.props.style)?.direction ??
    getLayoutDirection(element.parent)
  );
}

async function selectLanguage(rowName, optionName) {
  await pressButtons('Settings', rowName);
  await pressControl(optionName, 'radio');
}

test('the interface follows the listening language', async () => {
  await renderApp();
  await selectLanguage(/^I listen in/, 'Deutsch, German');

  expect(queryHeading(de.settings.listenLang)).toBeOnTheScreen();
});

test('App language overrides the listening language until it is reset', async () => {
  await renderApp();
  await selectLanguage(/^App language/, 'Deutsch, German');
  expect(queryHeading(de.settings.uiLang)).toBeOnTheScreen();

  await pressControl(de.settings.sameAsListening, 'radio');
  expect(queryHeading('App language')).toBeOnTheScreen();
});

test('key facts are spoken in the interface language, and the body in the paper’s', async () => {
  const phone = await renderApp(
    createSetUpPhone({ settings: { uiLang: 'de' } }),
  );
  await receivePhoto(phone, ['Total due 1,240.50', 'Due 05/03/2027']);
  await finishSpeech();

  const { requests } = phone.speechEngine;
  expect(requests.slice(0, 4)).toMatchObject([
    { text: de.facts.labels.amountDue, voiceId: 'de-DE-1' },
    { text: '1240,50', voiceId: 'de-DE-1' },
    { text: de.facts.labels.dueDate, voiceId: 'de-DE-1' },
    { text: '5. März 2027', voiceId: 'de-DE-1' },
  ]);
  expect(requests.at(-1)).toMatchObject({
    text: 'Due 05/03/2027',
    voiceId: 'en-US-1',
  });
});

test.each([
  ['mr', mr],
  ['ur', ur],
])(
  'Settings in %s has no word in Latin letters',
  async (listenLang, catalogue) => {
    await renderApp(
      createSetUpPhone({ settings: { readLang: 'hi', listenLang } }),
    );
    await pressButtons(catalogue.settings.title);

    expect(
      screen.queryAllByText(/[a-z]/i).map(text => text.props.children),
    ).toEqual([]);
  },
);

describe('Urdu', () => {
  test('turns the layout right to left without a restart', async () => {
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
    await renderApp();
    await selectLanguage(/^App language/, 'اردو, Urdu');

    expect(getLayoutDirection(queryButton(ur.common.back))).toBe('rtl');
    expect(forceRTL).not.toHaveBeenCalled();
  });

  test('lays a dialog out right to left', async () => {
    await renderApp(createSetUpPhone({ settings: { uiLang: 'ur' } }));
    await pressButtons(ur.settings.title, ur.settings.deleteAll);

    expect(getLayoutDirection(queryButton(ur.common.cancel))).toBe('rtl');
  });

  test('keeps the text of an English paper left to right', async () => {
    const phone = await renderApp(
      createSetUpPhone({ settings: { uiLang: 'ur' } }),
    );
    await receiveText(phone, 'See you at noon.');

    expect(getLayoutDirection(screen.getByText('See you at noon.'))).toBe(
      'ltr',
    );
  });
});
