import { printAsync } from 'expo-print';

export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dismissed print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
