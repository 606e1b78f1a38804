import { allGuideSections } from '../models/guide.js';
import { withTranslations } from './translations/texts.js';

export const showGuide = async ({ db }) => ({
  sections: await withTranslations(db, 'guideSections', await allGuideSections(db)),
});
