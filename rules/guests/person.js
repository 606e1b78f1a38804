const TITLE = /^(mr|mrs|ms|miss|mx|mstr|dr|prof|sir|bapak|bpk|ibu)\.?$/i;

/** Whether a word before a name is a form of address, such as "Mrs." or "Bapak". */
export const isTitle = (word) => TITLE.test(word);
