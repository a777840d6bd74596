import { getLast } from '../collections';

/** Words that cannot end a phrase. A line that ends with one continues on the next. */
const WORDS_BY_LANG = {
  en: 'a an and at by every for from in not of on or take than the to until with within',
  es: 'al cada con de del durante el en hasta la las los para por tomar y',
  pt: 'ao até com da do durante e em os ou',
  fr: 'à au avec des du et le les par pendant pour prendre',
  de: 'alle am bis das dem den der die für im je oder und vom von zum',
  id: 'atau dan dari dengan di ke selama setiap tiap untuk',
  hi: 'और का की के को में या से हर',
  mr: 'आणि किंवा दर दिवसातून',
};

const CONNECTING_WORDS = new Set(
  Object.values(WORDS_BY_LANG).flatMap(words => words.split(' ')),
);

export function endsWithConnectingWord(text) {
  const words = text.split(' ');
  const lastWord = getLast(words);
  // A single capital is a name, as in "Vitamin A".
  const foldedWord = lastWord.length > 1 ? lastWord.toLowerCase() : lastWord;
  return words.length > 1 && CONNECTING_WORDS.has(foldedWord);
}
