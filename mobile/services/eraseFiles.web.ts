export { eraseBrowserFiles as eraseFiles } from '@sugarhouse/client/session/eraseFromDevice';
