import { describeBrowser } from '@sugarhouse/client/session/describeBrowser';
import { APP_CLIENT_ID, WEB_REDIRECT_PATHS } from '@sugarhouse/core/accounts/oauth';

export const REDIRECT_URI: string = window.location.origin + WEB_REDIRECT_PATHS[APP_CLIENT_ID];

export const DEVICE_NAME: string = describeBrowser(navigator.userAgent);
