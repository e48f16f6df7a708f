import { OAUTH_PATHS, type TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { Session } from '@sugarhouse/core/accounts/session';
import { ApiClient, ApiError, readJson, type Credentials } from '../api/apiClient';
import type { DeviceStorage } from '../store/deviceStorage';

/** Where the tokens rest: the keychain on phones. */
export interface SecretStore {
  read: () => Promise<string | null>;
  write: (value: string | null) => Promise<void>;
  /** Calls back when another tab has signed in or out. */
  onOutsideChange?: (listener: () => void) => void;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  session: Session;
}

export interface SessionOptions {
  baseUrl: string;
  clientId: string;
  secrets: SecretStore;
  storage: DeviceStorage;
}

/** Holds this device's tokens and renews them. They are read afresh for each call, since another tab may have changed them. */
export class SessionKeeper {
  private readonly api: ApiClient;

  constructor(private readonly options: SessionOptions) {
    this.api = new ApiClient({ baseUrl: options.baseUrl });
  }

  async tokens(): Promise<Tokens | null> {
    return JSON.parse((await this.options.secrets.read()) ?? 'null');
  }

  async keep({ access_token: accessToken, refresh_token: refreshToken, session }: TokenReply): Promise<void> {
    await this.options.secrets.write(JSON.stringify({ accessToken, refreshToken, session } satisfies Tokens));
  }

  /** Forgets the tokens at once, and tells the server if it can be reached. */
  async end({ freePlace }: { freePlace: boolean }): Promise<void> {
    const tokens = await this.tokens();
    await this.options.secrets.write(null);
    if (tokens)
      void this.postForm('revoke', { token: tokens.refreshToken, free_place: String(freePlace) }).catch(
        () => undefined,
      );
  }

  /** Gives a token only while `accountId` is the one signed in. */
  credentialsOf(accountId: () => string | undefined): Credentials {
    return {
      accessToken: async () => {
        const tokens = await this.tokens();
        return tokens && tokens.session.accountId === accountId() ? tokens.accessToken : null;
      },
      renew: (rejectedToken) => this.options.storage.exclusive('tokens', () => this.renew(rejectedToken)),
    };
  }

  postForm<Reply>(endpoint: 'token' | 'revoke', fields: Record<string, string>): Promise<Reply> {
    const body = new URLSearchParams({ client_id: this.options.clientId, ...fields }).toString();
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return this.api.send(OAUTH_PATHS[endpoint], { method: 'POST', headers, body }, readJson<Reply>);
  }

  private async renew(rejectedToken: string): Promise<boolean> {
    const tokens = await this.tokens();
    if (tokens?.accessToken !== rejectedToken) return tokens !== null;
    try {
      const reply = await this.postForm<TokenReply>('token', {
        grant_type: 'refresh_token',
        refresh_token: tokens.refreshToken,
      });
      const isStillSignedIn = (await this.tokens())?.refreshToken === tokens.refreshToken;
      if (isStillSignedIn) await this.keep(reply);
      return isStillSignedIn;
    } catch (error) {
      // Only the server's refusal ends a session; no signal does not.
      if (error instanceof ApiError && (error.status === 400 || error.status === 401)) return false;
      throw error;
    }
  }
}
