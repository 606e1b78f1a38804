import { refetch } from '../queryClient';
import { TRANSLATIONS } from '../translations';

export const translationsEvents = {
  'translations.update': () =>
    [TRANSLATIONS, ['experiences'], ['treatments']].forEach((key) => refetch(key)),
};
