export { qrMarkup } from '@sugarhouse/client/sharing/qrMarkup';
