export { watchConnection } from '@sugarhouse/client/browser/connection';
