import { printAsync, printToFileAsync } from 'expo-print';

/** How iOS reports that the dialog was closed. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Prints a whole HTML document. Give a page size in points for anything but US Letter, and the same in its `@page` rule. */
export async function printHtml(html: string, page?: { width: number; height: number }): Promise<void> {
  // Android lays HTML out again for the paper last used, so a page of a set size goes by way of a PDF.
  const job = page ? { uri: (await printToFileAsync({ html, ...page })).uri } : { html };
  await printAsync(job).catch((error) => {
    if (error.code !== CANCELLED) throw error;
  });
}
