import { resortText } from '../stores/glossary';
import { withQuantitiesUnbroken } from './format';

/** "2 × Nasi goreng, 1 × Young coconut" */
export const dishList = (lines) =>
  withQuantitiesUnbroken(lines.map(({ qty, name }) => `${qty} × ${resortText(name)}`).join(', '));
