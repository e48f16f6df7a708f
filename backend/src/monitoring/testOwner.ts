import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { PostedReading, Receipt } from '@sugarhouse/core/monitoring/gateway';
import type { ServedSite, SiteHistory, SiteList } from '@sugarhouse/core/monitoring/protocol';
import type { Span } from '@sugarhouse/core/monitoring/time';
import type { Services } from '../http/routes';
import { bearerOf, signUp } from '../testing/signUp';
import { makeSite, postReadings, type TestSite } from './testing';

type Server = Services & { url: string };

/** A new account with a site, and the calls that its gateway and its phone make. Tests and benchmarks only. */
export class TestOwner {
  private constructor(
    private readonly server: Server,
    readonly tokens: TokenReply,
    readonly site: TestSite,
  ) {}

  static async on(server: Server, options?: Parameters<typeof makeSite>[2]): Promise<TestOwner> {
    const tokens = await signUp(server.url);
    return new TestOwner(server, tokens, await makeSite(server, tokens.session.accountId, options));
  }

  /** `path` follows the site's own address, unless it starts with `/api`. */
  call(method: string, path: string, body?: object): Promise<Response> {
    const prefix = path.startsWith('/api') ? '' : `/api/sites/${this.site.id}`;
    return fetch(this.server.url + prefix + path, {
      method,
      headers: { ...bearerOf(this.tokens), ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
    });
  }

  async get<Reply>(path: string): Promise<Reply> {
    return (await (await this.call('GET', path)).json()) as Reply;
  }

  async post(readings: readonly PostedReading[]): Promise<Receipt> {
    return (await (await postReadings(this.server.url, this.site.key, readings)).json()) as Receipt;
  }

  async served(): Promise<ServedSite> {
    return (await this.get<SiteList>('/api/sites')).sites[0]!;
  }

  history({ from, to }: Span): Promise<SiteHistory> {
    return this.get(`/history?from=${from}&to=${to}`);
  }

  setRule(
    channel: string,
    comparator: string,
    threshold: number,
    { enabled = true, id = channel } = {},
  ): Promise<Response> {
    return this.call('PUT', `/rules/${id}`, {
      sensorId: this.site.sensorIds[channel],
      comparator,
      threshold,
      enabled,
    });
  }
}
