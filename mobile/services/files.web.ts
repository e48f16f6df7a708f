export { downloadFile as saveFile } from '@sugarhouse/client/browser/download';
