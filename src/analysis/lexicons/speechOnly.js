/** The languages that are spoken but not recognised in print have sentence rules only. */
export const SPEECH_ONLY_LEXICONS = {
  bn: {
    sentences: {
      abbreviations: `ডা., ড., মো., মি., নং., লি., কি.মি., মি.গ্রা., মি.লি.`,
    },
  },
  te: {
    sentences: {
      abbreviations: `డా., శ్రీ., రూ., నం., ఉదా., గం., కి.మీ., మి.గ్రా., మి.లీ.`,
    },
  },
  ta: {
    sentences: {
      abbreviations: `திரு., திருமதி., டாக்டர்., ரூ., எ.கா., கி.மீ., மி.கி., மி.லி.`,
    },
  },
  gu: {
    sentences: {
      abbreviations: `ડૉ., ડો., શ્રી., રૂ., નં., તા., જિ., દા.ત., કિ.મી., મિ.ગ્રા.`,
    },
  },
  ur: { sentences: {} },
  kn: {
    sentences: {
      abbreviations: `ಡಾ., ಶ್ರೀ., ಪ್ರೊ., ರೂ., ನಂ., ಉದಾ., ಕಿ.ಮೀ., ಮಿ.ಗ್ರಾಂ., ಮಿ.ಲೀ.`,
    },
  },
};
