import { CLAIMS, foodOf, isTrace } from '@concierge/rules/dietary/needs';
import { i18n, midSentence } from './index';

export const foodName = (t, tag) => t(`dietary.foods.${foodOf(tag)}`);

export function tagName(t, tag) {
  if (CLAIMS.includes(tag)) return t(`dietary.needs.${tag}`);
  const food = midSentence(foodName(t, tag));
  return t(isTrace(tag) ? 'dietary.mayContain' : 'dietary.contains', { food });
}

// For `{{name, tag}}` in a string.
i18n.services.formatter.add('tag', (tag) => tagName(i18n.t, tag));
