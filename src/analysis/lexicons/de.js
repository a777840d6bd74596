export const de = {
  sentences: {
    hasOrdinalPeriod: true,
    abbreviations: `
      Hr., Hrn., Fr., med., dent., Dipl., Ing., Dipl.-Ing., Fa., St., Nr., Kd.-Nr., Ch.-B., Abs.,
      Abt., bzw., bzgl., ca., ggf., evtl., inkl., exkl., zzgl., abzgl., gem., lt., vgl., sog., geb.,
      mind., tägl., mtl., verw., z.B., d.h., u.a., z.T., i.A., z.Hd.`,
    trailingAbbreviations: `
      usw., Str., MwSt., USt., Mio., Mrd., Std., Min., Stk., Tbl., Tabl., Kps., Tr., Jh.`,
    numberAbbreviations: `Kap., Bd., Mrz., Okt., Dez., Mo., Di., Mi., Do., Sa., So.`,
    sentenceStarters: `
      der, die, das, ein, eine, ich, er, sie, es, wir, ihr, ihre, dies, diese, wenn, bei, dann,
      danach, aber, wie, was, bitte, nehmen, vielen`,
  },
};
