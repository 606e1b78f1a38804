import '../api/shell/sync';

export * from '../navigation/signedIn';
