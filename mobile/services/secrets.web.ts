export { createBrowserSecrets as createSecrets } from '@sugarhouse/client/browser/browserSecrets';
