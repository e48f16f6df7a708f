export { printHtml } from '@sugarhouse/client/browser/print';
