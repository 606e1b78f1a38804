// Hermes has no Intl.PluralRules, and without it i18next counts every language as English.
import 'intl-pluralrules';
