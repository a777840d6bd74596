@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 400;
  src: url('../src/assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 700;
  src: url('../src/assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 800;
  src: url('../src/assets/fonts/AtkinsonHyperlegibleNext-ExtraBold.ttf');
}

/*
 * On Linux, Chromium falls back to a Grantha font for some Tamil words and draws them as boxes.
 * "Segoe UI" is in react-native-web's system font stack; this gives it the Tamil font of phones.
 */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: local('NotoSansTamil-Regular');
  unicode-range: U+0B80-0BFF;
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 700;
  src: local('NotoSansTamil-Bold');
  unicode-range: U+0B80-0BFF;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}
