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
