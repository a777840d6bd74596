import { FileText, Pill, ReceiptText } from '../theme/icons';

export const KIND_ICONS = {
  bill: ReceiptText,
  medicine: Pill,
  other: FileText,
};
