import { printAsync } from 'expo-print';

/** Prints a whole HTML document. Give a page size in points for anything but US Letter, and the same in its `@page` rule. */
export const printHtml = (html: string, page?: { width: number; height: number }): Promise<void> =>
  printAsync({ html, ...page });
