import { splitWords } from '../../analysis/words';
import { createPassage } from './passages';

/** Speaks each group of an account number character by character, and highlights it whole. */
function createAccountNumberPassage(accountNo, speechLang) {
  const utterances = splitWords(accountNo).map(({ start, end }) => ({
    text: [...accountNo.slice(start, end).replace(/[-./]/g, '')].join(' '),
    lang: speechLang,
    start,
    end,
    isVerbatim: false,
  }));
  // English keeps the groups in their printed order inside a right-to-left interface.
  return { text: accountNo, lang: 'en', utterances };
}

/**
 * Lists the facts that `read` has, in the order in which they are shown and spoken.
 *
 * @returns {{name: string, label: Passage, value: Passage, printedText: string | null}[]}
 *   `printedText` is an ambiguous date as the paper prints it.
 */
export function createFactPassages(
  { keyFacts, lang },
  { createMessage, speechLang },
) {
  const createDateMessage = date =>
    createMessage(formatter => formatter.formatCalendarDate(date));
  const valueFactories = {
    total: () =>
      createMessage(
        formatter => formatter.formatAmount(keyFacts),
        formatter => formatter.formatSpokenAmount(keyFacts),
      ),
    dueDate: createDateMessage,
    accountNo: accountNo => createAccountNumberPassage(accountNo, speechLang),
    timing: timing => createPassage(timing, lang),
    dosesPerDay: count =>
      createMessage(({ t }) => t('facts.doseCount', { count })),
    food: food => createMessage(({ t }) => t(`facts.food.${food}`)),
    days: count => createMessage(({ t }) => t('facts.dayCount', { count })),
    expiry: createDateMessage,
  };
  const printedTexts = {
    dueDate: keyFacts.dueDateAsPrinted,
    expiry: keyFacts.expiryAsPrinted,
  };

  return Object.entries(valueFactories)
    .filter(([name]) => keyFacts[name] !== null)
    .map(([name, createValue]) => {
      const labelName =
        name === 'total' && keyFacts.isAmountDue ? 'amountDue' : name;
      return {
        name,
        label: createMessage(({ t }) => t(`facts.labels.${labelName}`)),
        value: createValue(keyFacts[name]),
        printedText: printedTexts[name] ?? null,
      };
    });
}
