import OAuth2Server from '@node-oauth/oauth2-server';
import { NATIVE_REDIRECT_URI } from '@sugarhouse/core/accounts/oauth';
import type { Services } from '../http/routes';
import { admitDevice, readSession, type Install } from './devices';
import { hashSecret } from './secrets';

const HOUR_S = 3600;
// Longer than a year, so a phone put away after one season is still signed in for the next.
const REFRESH_TOKEN_LIFETIME_S = 400 * 24 * HOUR_S;
const GRANTS = ['authorization_code', 'refresh_token'];

type Model = OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel;

/** What the library calls a user. A device is known once it has signed in. */
interface Grantee {
  accountId: string;
  device?: { id: string; generation: number };
}

function codeStorage({ db }: Services): Pick<Model, `${'save' | 'get' | 'revoke'}AuthorizationCode`> {
  return {
    async saveAuthorizationCode(code, client, user: Grantee) {
      await db.deleteFrom('authorizationCodes').where('expiresAt', '<', Date.now()).execute();
      await db
        .insertInto('authorizationCodes')
        .values({
          hash: hashSecret(code.authorizationCode),
          accountId: user.accountId,
          clientId: client.id,
          redirectUri: code.redirectUri,
          codeChallenge: code.codeChallenge ?? '',
          expiresAt: Number(code.expiresAt),
        })
        .execute();
      return { ...code, client, user };
    },
    async getAuthorizationCode(authorizationCode) {
      // Taking the row as it is read lets only one of two racing requests have it.
      const row = await db
        .deleteFrom('authorizationCodes')
        .where('hash', '=', hashSecret(authorizationCode))
        .returningAll()
        .executeTakeFirst();
      if (!row) return undefined;
      const { accountId, clientId, redirectUri, codeChallenge, expiresAt } = row;
      return {
        authorizationCode,
        redirectUri,
        codeChallenge,
        codeChallengeMethod: 'S256',
        expiresAt: new Date(expiresAt),
        client: { id: clientId, grants: GRANTS },
        user: { accountId },
      };
    },
    revokeAuthorizationCode: async () => true,
  };
}

function tokenStorage(
  services: Services,
  install: Install,
): Pick<Model, 'saveToken' | 'getRefreshToken' | 'revokeToken'> {
  const { db, now } = services;
  return {
    async saveToken(token, client, user: Grantee) {
      const { accountId, device } = user;
      const deviceId = device?.id ?? (await admitDevice(services, accountId, install));
      await db
        .insertInto('tokens')
        .values({
          accessHash: hashSecret(token.accessToken),
          refreshHash: hashSecret(token.refreshToken),
          accountId,
          deviceId,
          generation: device ? device.generation + 1 : 0,
          accessExpiresAt: Number(token.accessTokenExpiresAt),
          refreshExpiresAt: Number(token.refreshTokenExpiresAt),
        })
        .execute();
      await db.updateTable('devices').set({ lastSeenAt: now() }).where('id', '=', deviceId).execute();
      const { accessToken, accessTokenExpiresAt, refreshToken } = token;
      const session = await readSession(db, deviceId);
      return { accessToken, accessTokenExpiresAt, refreshToken, client, user, session };
    },
    async getRefreshToken(refreshToken) {
      const row = await db
        .selectFrom('tokens')
        .innerJoin('devices', 'devices.id', 'tokens.deviceId')
        .select(['tokens.accountId', 'deviceId', 'clientId', 'generation', 'refreshExpiresAt'])
        .where('refreshHash', '=', hashSecret(refreshToken))
        .executeTakeFirst();
      if (!row) return undefined;
      return {
        refreshToken,
        refreshTokenExpiresAt: new Date(row.refreshExpiresAt),
        client: { id: row.clientId, grants: GRANTS },
        user: { accountId: row.accountId, device: { id: row.deviceId, generation: row.generation } },
      };
    },
    // A refresh token ends only when its successor is used, which proves that the successor arrived.
    // So a device that lost the reply can ask again, however much later.
    async revokeToken({ user: { device } }) {
      await db
        .deleteFrom('tokens')
        .where('deviceId', '=', device.id)
        .where('generation', '<', device.generation)
        .execute();
      return true;
    },
  };
}

/** The OAuth server for one request. Routes have checked the client id and redirect address already. */
export function oauthServerFor(services: Services, install?: Install): OAuth2Server {
  // Each endpoint calls only its own part of the model.
  const model: Partial<Model> = {
    getClient: async (id) => ({ id, grants: GRANTS, redirectUris: [NATIVE_REDIRECT_URI] }),
    validateRedirectUri: async () => true,
    ...codeStorage(services),
    ...(install && tokenStorage(services, install)),
  };
  return new OAuth2Server({
    model: model as Model,
    accessTokenLifetime: HOUR_S,
    refreshTokenLifetime: REFRESH_TOKEN_LIFETIME_S,
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
    allowExtendedTokenAttributes: true,
  });
}
