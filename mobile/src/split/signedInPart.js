import '../api/shell/sync';
import { addStrings } from '../locales';
import { en } from '../locales/en';
import { id } from '../locales/id';

addStrings({ en, id });

export * from '../navigation/signedIn';
