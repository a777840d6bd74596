export const en = {
  sentences: {
    abbreviations: `
      Mr., Mrs., Ms., Messrs., Dr., Prof., Rev., Hon., Capt., Col., Gen., Lt., Sgt., Gov., Mt.,
      Smt., Shri., Sh., Pvt., Govt., Dept., Opp., e.g., i.e., vs., approx., incl., excl., Attn.,
      Acct., Amt., Mfg., Mfd., Exp., Lic., Tab., Tabs., Inj., Syp., Rs., Qty., Tel., Ph., Ref.,
      B.No., P.O.`,
    trailingAbbreviations: `
      etc., Co., Corp., Inc., Ltd., Bros., Jr., Sr., St., Rd., Ave., Blvd., Ph.D., oz., lb., lbs.,
      hr., hrs., tsp., tbsp.`,
    numberAbbreviations: `
      No., Nos., N°., Apt., Ste., Ext., Fig., Vol., Sec., Art., pp., Dt., max., min., Jan., Feb.,
      Mar., Apr., Jun., Jul., Aug., Sep., Sept., Oct., Nov., Dec., Mon., Tue., Wed., Thu., Fri.,
      Sat., Sun.`,
    sentenceStarters: `
      a, I, it, he, she, we, you, they, the, this, that, these, there, your, our, my, how, what,
      when, where, who, why, did, do, if, in, but, however, please, take, call, thank`,
  },
};
