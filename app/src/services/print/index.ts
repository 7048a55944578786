import { printAsync } from 'expo-print';
import { onErrand } from '../lock/errand';

/** iOS reports a closed print sheet as an error. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export async function printPage(html: string) {
  await onErrand(() => printAsync({ html })).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED) throw error;
  });
}
