import { useTranslating } from '../../stores/glossary';
import { useRead } from '../reading';

export const CHARGES = ['charges'];

// A description is one name, or a list such as "2 × Nasi goreng, 1 × Young coconut".
const translateDescription = (description, resortText) =>
  description
    ?.split(/((?:^|, )\d+ × )/)
    .map(resortText)
    .join('');

export const translateCharges = (bill, resortText) => ({
  ...bill,
  charges: bill.charges.map((charge) => ({
    ...charge,
    description: translateDescription(charge.description, resortText),
  })),
});

/** `{ charges, totalIdr }`. */
export const useCharges = () =>
  useRead(CHARGES, '/charges', { select: useTranslating(translateCharges) });
