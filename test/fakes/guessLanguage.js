const SCRIPT_PATTERNS = {
  bn: /[\u0980-\u09FF]/,
  gu: /[\u0A80-\u0AFF]/,
  ta: /[\u0B80-\u0BFF]/,
  te: /[\u0C05-\u0C39]/,
  kn: /[\u0C80-\u0CFF]/,
  ur: /[\u0600-\u06FF]/,
};

const COMMON_WORDS = {
  en: 'the and your you is are of to for with due after please',
  es: 'el la los las su y es que de del para por con usted',
  pt: 'o os um uma sua seu não que de da do para com você',
  fr: 'le la les et est votre vous de des du pour avec une',
  de: 'der die das und ist ihre ihr sie nicht mit für bitte',
  id: 'yang dan anda untuk dengan ini dari pada tidak di',
  hi: 'है हैं और का की के को में से लिए कृपया',
  mr: 'आहे आहेत आणि नाही तुमचे आपले साठी मध्ये कृपया',
};

/** A rough guess from the script and from common words; null on a tie. */
export function guessLanguage(text) {
  const words = text.toLowerCase().split(/[\s.,:;!?¿¡।]+/);
  const scriptScores = Object.entries(SCRIPT_PATTERNS).map(
    ([lang, pattern]) => ({
      lang,
      wordCount: words.filter(word => pattern.test(word)).length,
    }),
  );
  const vocabularyScores = Object.entries(COMMON_WORDS).map(
    ([lang, wordList]) => {
      const vocabulary = new Set(wordList.split(' '));
      const wordCount = words.filter(word => vocabulary.has(word)).length;
      return { lang, wordCount };
    },
  );
  const [best, second] = [...scriptScores, ...vocabularyScores].sort(
    (a, b) => b.wordCount - a.wordCount,
  );
  return best.wordCount > second.wordCount ? best.lang : null;
}
