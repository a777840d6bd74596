// Each paper is a list of paragraphs for `createTextBlocks`.

export const LETTER = [
  'Your new glasses are ready. Please collect them on Friday.',
  'The shop closes at noon.',
];

export const LETTER_SENTENCES = [
  'Your new glasses are ready.',
  'Please collect them on Friday.',
  'The shop closes at noon.',
];

export const BILL = [
  'Your water bill',
  'Account number 4471 0928',
  'Amount due £84.20',
  'Due date 05/03/2027',
];

/** `expiry` is printed as given, such as "01/2025". */
export function createMedicineLabel(expiry) {
  return [
    'Amoxicillin 500 mg',
    '1 tablet twice daily after food for 5 days',
    `EXP ${expiry}`,
  ];
}
