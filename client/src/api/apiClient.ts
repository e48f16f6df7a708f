export const TIMEOUT_MS = 20_000;
const SLOW_CALL_MS = 700;

/** `status` is 0 when the server could not be reached or took too long. The message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly timedOut = false,
  ) {
    super(message);
  }
}

export interface Credentials {
  accessToken: () => Promise<string | null>;
  /** Called after `rejectedToken` got a 401. Resolves true if there is now a token worth trying. */
  renew: (rejectedToken: string) => Promise<boolean>;
}

export interface ApiOptions {
  /** Our own server, with no trailing slash. Tokens go nowhere else. */
  baseUrl: string;
  credentials?: Credentials;
  onSlowCall?: (isRunning: boolean) => void;
  /** The server refuses the session, even renewed. */
  onUnauthorized?: () => void;
}

export interface SendOptions extends Pick<RequestInit, 'method' | 'body'> {
  headers?: Record<string, string>;
  /** For uploads, which may rightly take longer than other calls. */
  timeoutMs?: number;
}

export class ApiClient {
  readonly baseUrl: string;

  constructor(private readonly options: ApiOptions) {
    this.baseUrl = options.baseUrl;
  }

  get<Reply>(path: string): Promise<Reply> {
    return this.json('GET', path);
  }

  post<Reply>(path: string, body: unknown = {}): Promise<Reply> {
    return this.json('POST', path, body);
  }

  put<Reply>(path: string, body: unknown = {}): Promise<Reply> {
    return this.json('PUT', path, body);
  }

  delete<Reply>(path: string, body?: unknown): Promise<Reply> {
    return this.json('DELETE', path, body);
  }

  /** Any call. `read` takes the body within the time limit; a reply that is not 2xx rejects with an `ApiError`. */
  async send<Reply>(
    path: string,
    options: SendOptions,
    read: (response: Response) => Promise<Reply>,
  ): Promise<Reply> {
    const { credentials, onUnauthorized } = this.options;
    const token = (await credentials?.accessToken()) ?? null;
    try {
      return await this.attempt(path, options, token, read).catch(async (error) => {
        if (!isUnauthorized(error) || !token || !(await credentials?.renew(token))) throw error;
        return this.attempt(path, options, (await credentials?.accessToken()) ?? null, read);
      });
    } catch (error) {
      if (isUnauthorized(error)) onUnauthorized?.();
      throw error;
    }
  }

  private json<Reply>(method: string, path: string, value?: unknown): Promise<Reply> {
    return this.send(path, { method, ...(value === undefined ? {} : jsonBody(value)) }, readJson<Reply>);
  }

  private async attempt<Reply>(
    path: string,
    { timeoutMs = TIMEOUT_MS, headers, ...init }: SendOptions,
    token: string | null,
    read: (response: Response) => Promise<Reply>,
  ): Promise<Reply> {
    const controller = new AbortController();
    let deadline: ReturnType<typeof setTimeout> | undefined;
    // An aborted fetch does not always end the reading of its body, so the deadline also rejects by itself.
    const timeOut = new Promise<never>((_resolve, reject) => {
      deadline = setTimeout(() => reject(controller.abort()), timeoutMs);
    });
    let isSlow = false;
    const slowness = setTimeout(() => this.options.onSlowCall?.((isSlow = true)), SLOW_CALL_MS);
    try {
      const sending = fetch(this.baseUrl + path, {
        ...init,
        headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
        signal: controller.signal,
      });
      const reading = sending.then((response) => (response.ok ? read(response) : throwRefusal(response)));
      return await Promise.race([reading, timeOut]);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const { aborted } = controller.signal;
      throw new ApiError(
        0,
        aborted ? 'The server took too long to answer.' : 'The server cannot be reached.',
        aborted,
      );
    } finally {
      clearTimeout(deadline);
      clearTimeout(slowness);
      if (isSlow) this.options.onSlowCall?.(false);
    }
  }
}

export const isUnauthorized = (error: unknown): boolean => error instanceof ApiError && error.status === 401;

export async function readJson<Reply>(response: Response): Promise<Reply> {
  const text = await response.text();
  return text === '' ? (undefined as Reply) : JSON.parse(text);
}

async function throwRefusal(response: Response): Promise<never> {
  const refusal = await readJson<{ message?: string } | undefined>(response).catch(() => undefined);
  throw new ApiError(
    response.status,
    refusal?.message ?? `The server answered ${response.status}. Try again.`,
  );
}

const jsonBody = (value: unknown): SendOptions => ({
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(value),
});
