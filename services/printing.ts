import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which also offers to save a PDF. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a cancelled dialog as an error.
    const wasCancelled = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasCancelled) throw error;
  }
}
