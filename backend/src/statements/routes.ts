import { activeYears, buildStatement } from '@sugarhouse/core/log/statement';
import { statementLinkSchema } from '@sugarhouse/core/log/statementLink';
import { renderMissingStatementPage, renderStatementPage } from '@sugarhouse/core/log/statementPage';
import { recordId } from '@sugarhouse/core/records/fields';
import { seasonYearOf } from '@sugarhouse/core/records/season';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { readRecord } from '../sync/records';
import { issueToken, readDealings } from './links';

const TOKEN = /^[\w-]+$/;
const PAGE_VIEWS_PER_MINUTE = 120;

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

const LINK_CALLS = [
  { path: 'statement-link', replace: false, summary: 'A supplier’s statement link, made on first asking' },
  {
    path: 'statement-link/regenerate',
    replace: true,
    summary: 'Replace a statement link, ending the old one',
  },
];

export const statementsRoutes: Routes = async (app, { db, config, now }) => {
  for (const { path, replace, summary } of LINK_CALLS) {
    app.post(
      `/api/suppliers/:id/${path}`,
      { schema: { summary, params: z.object({ id: recordId }), response: { 200: statementLinkSchema } } },
      async ({ accountId, params }) => {
        if (!(await readRecord(db, accountId, 'supplier', params.id)))
          throw new HttpError(404, 'The server does not have this supplier.');
        const token = await issueToken(db, accountId, params.id, { replace });
        return { path: `/statement/${token}`, origin: config.publicUrl ?? null };
      },
    );
  }

  app.get(
    '/statement/:token',
    {
      config: { public: true, rateLimit: { max: PAGE_VIEWS_PER_MINUTE, timeWindow: '1 minute' } },
      schema: {
        summary: 'A supplier’s read-only statement, as a web page',
        params: z.object({ token: z.string() }),
        querystring: z.object({ season: z.string().optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const dealings = TOKEN.test(params.token) ? await readDealings(db, params.token) : undefined;
      reply.headers(PAGE_HEADERS);
      if (!dealings) return reply.status(404).send(renderMissingStatementPage());
      const years = activeYears(dealings);
      const year =
        years.find((each) => String(each) === query.season) ??
        years[0] ??
        seasonYearOf(new Date(now()).toISOString());
      return renderStatementPage(buildStatement(dealings, year));
    },
  );
};
