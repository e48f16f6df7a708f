export { createBrowserStorage as createStorage } from '@sugarhouse/client/browser/browserStorage';
