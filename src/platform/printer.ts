import { printAsync } from 'expo-print';
import type { Printer } from '../core/common/systemServices';

/** The code of expo-print's `PrintIncompleteException`, which iOS raises for a dismissed sheet. */
const SHEET_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      const isDismissed =
        error instanceof Error && 'code' in error && error.code === SHEET_DISMISSED_CODE;
      if (!isDismissed) throw error;
    }
  },
};
