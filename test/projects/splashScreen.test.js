import iosColorSet from '../../ios/Papertell/Images.xcassets/ScreenBackground.colorset/Contents.json';
import { THEMES } from '../../src/theme/palettes';
import { readXmlElements } from './readXmlElements';

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])(
  "Android's %s splash screen has the app's background",
  (themeName, directory) => {
    const color = readXmlElements(
      `android/app/src/main/res/${directory}/colors.xml`,
      'color',
    ).find(element => element.getAttribute('name') === 'screen_background');

    expect(color.textContent).toBe(THEMES[themeName].colors.screenBackground);
  },
);

test.each(['light', 'dark'])(
  "iOS's %s splash screen has the app's background",
  themeName => {
    const { red, green, blue } = iosColorSet.colors.find(
      ({ appearances }) => (appearances?.[0].value ?? 'light') === themeName,
    ).color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
      THEMES[themeName].colors.screenBackground,
    );
  },
);
