export const fr = {
  sentences: {
    abbreviations: `
      MM., Mme., Mlle., Pr., Ste., av., bd., boul., réf., tél., env., cf., ex., p.ex., c.-à-d., apr.`,
    trailingAbbreviations: `Cie., cp., comp., gél., J.-C.`,
    numberAbbreviations: `
      chap., app., janv., fév., févr., avr., juil., juill., déc., lun., mer., jeu., ven., sam., dim.`,
    sentenceStarters: `
      le, la, les, un, une, je, il, elle, nous, vous, ils, ce, cette, votre, si, ne, en, pour, mais,
      prenez, veuillez, merci`,
  },
};
