import { i18n, loadLanguage } from '../locales';

// Asked for before anything else runs, so that they arrive meanwhile. `restoreApp` tries again.
loadLanguage(i18n.language).catch(() => {});
