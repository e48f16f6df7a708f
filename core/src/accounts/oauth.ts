import type { Session } from './session';

export const APP_CLIENT_ID = 'sugarhouse-app';
export const PLANNER_CLIENT_ID = 'sugarhouse-planner';
export const CLIENT_IDS = [APP_CLIENT_ID, PLANNER_CLIENT_ID] as const;
export type ClientId = (typeof CLIENT_IDS)[number];

export const OAUTH_PATHS = {
  authorize: '/api/oauth/authorize',
  token: '/api/oauth/token',
  revoke: '/api/oauth/revoke',
} as const;

/** The only places that sign-in returns to: the phone app, and these paths of the server's own web apps. */
export const NATIVE_REDIRECT_URI = 'sugarhouse://signed-in';
export const WEB_REDIRECT_PATHS: Record<ClientId, string> = {
  [APP_CLIENT_ID]: '/signed-in',
  [PLANNER_CLIENT_ID]: '/planner/signed-in',
};

export interface TokenReply {
  access_token: string;
  token_type: 'Bearer';
  /** Seconds. */
  expires_in: number;
  refresh_token: string;
  session: Session;
}
