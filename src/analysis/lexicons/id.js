export const id = {
  sentences: {
    abbreviations: `
      Bpk., Bp., Sdr., Sdri., Tn., Ny., Nn., Yth., Hj., Ir., Drs., Dra., drg., apt., Jl., Jln., Gg.,
      Kec., Kel., Kab., PT., CV., Rp., Tgl., Telp., a.n., s.d., u.p.`,
    trailingAbbreviations: `dll., dsb., dst., dkk., tsb., Tbk., S.Farm., S.Pd., sdm., sdt.`,
    numberAbbreviations: `hlm., pkl., RT., RW., Agu., Agt., Okt., Des.`,
    sentenceStarters: `
      saya, kami, kita, anda, dia, mereka, ini, itu, jika, bila, untuk, namun, harap, mohon,
      silakan, terima`,
  },
};
