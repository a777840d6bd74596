export const es = {
  sentences: {
    abbreviations: `
      Sr., Sra., Srta., Sres., Dra., Dña., Lic., Lda., Ldo., Ing., Arq., Profa., Av., Avda., Pza.,
      Ctra., Cra., Sta., Sto., Dpto., Admón., Cta., Cód., Nro., Núm., Tfno., Vto., Cad., aprox.,
      ej., p.ej., EE.`,
    trailingAbbreviations: `
      Ud., Uds., Vd., Vds., UU., EE.UU., Cía., Ltda., Hnos., dcha., izq., comp., cáps., hs., km.,
      cm.`,
    numberAbbreviations: `
      pág., págs., párr., párrf., cap., Nº., ene., abr., may., ago., dic., lun., mié., jue., vie.,
      sáb., dom.`,
    sentenceStarters: `
      el, la, los, las, un, una, yo, él, ella, este, esta, esto, su, se, si, no, en, por, para,
      pero, qué, cómo, cuál, tome, gracias`,
  },
};
