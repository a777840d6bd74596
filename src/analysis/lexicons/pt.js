export const pt = {
  sentences: {
    abbreviations: `
      Sr., Sra., Srta., Srs., Dra., Profa., Eng., Exmo., Exma., Ilmo., Av., Al., Trav., Pça., Rod.,
      Sta., Sto., Cód., Farm., resp., Venc., Val., Fab., aprox., ex., p.ex.`,
    trailingAbbreviations: `Ltda., Lda., Cia., Exa., Dto., Esq., comp., cáps.`,
    numberAbbreviations: `
      pág., págs., cap., núm., Nº., N.º., apto., ap., fev., abr., mai., ago., set., out., dez.,
      seg., qua., qui., sex., sáb., dom.`,
    sentenceStarters: `
      o, a, os, as, um, uma, eu, ele, ela, você, este, esta, isso, seu, sua, se, não, em, por, para,
      mas, como, tome, obrigado`,
  },
};
