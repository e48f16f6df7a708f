import {
  consentSchema,
  NEWS_PATH,
  OWN_SITES_PATH,
  placeSchema,
  ruleSchema,
  type NewsReply,
  type SiteList,
} from '@sugarhouse/core/monitoring/protocol';
import { recordId } from '@sugarhouse/core/records/fields';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { readNews, readSiteAlerts, saveRule } from './alerts';
import { placeSensor, setSiteMap } from './placement';
import { setConsent } from './publication';
import { historySchema, readHistory, siteParams } from './history';
import { readSiteMap, requireOwnSite, sensorsOf, serveSite } from './sites';
import type { SiteRow } from './tables';

const SITE = `${OWN_SITES_PATH}/:siteId`;
const ruleParams = siteParams.extend({ ruleId: recordId });
const DONE = {};

export const ownerRoutes: Routes = async (app, services) => {
  const { db, now } = services;
  const siteOf = ({
    accountId,
    params,
  }: {
    accountId: string;
    params: { siteId: string };
  }): Promise<SiteRow> => requireOwnSite(db, accountId, params.siteId);
  const sitesOf = (accountId: string): Promise<SiteRow[]> =>
    db
      .selectFrom('sites')
      .selectAll()
      .where('accountId', '=', accountId)
      .orderBy('createdAt')
      .orderBy('id')
      .execute();

  app.get(
    OWN_SITES_PATH,
    { schema: { summary: 'The account’s sites, with each sensor’s last reading' } },
    async ({ accountId }): Promise<SiteList> => {
      const sites = await Promise.all((await sitesOf(accountId)).map((site) => serveSite(services, site)));
      return { now: now(), sites };
    },
  );

  app.get(`${SITE}/history`, { schema: historySchema }, async (request) =>
    readHistory(db, await siteOf(request), request.query),
  );

  app.get(
    `${SITE}/map`,
    { schema: { summary: 'A site’s map, or null', params: siteParams } },
    async (request) => {
      return (await readSiteMap(db, await siteOf(request))) ?? null;
    },
  );

  app.put(
    `${SITE}/map`,
    {
      schema: {
        summary: 'Choose a site’s map. Another map unties its sensors',
        params: siteParams,
        body: z.object({ mapId: recordId.nullable() }),
      },
    },
    async (request) => setSiteMap(db, await siteOf(request), request.body.mapId).then(() => DONE),
  );

  app.put(
    `${SITE}/sensors/:sensorId/place`,
    {
      schema: {
        summary: 'Tie a sensor to a line or pin of its site’s map',
        params: siteParams.extend({ sensorId: recordId }),
        body: placeSchema,
      },
    },
    async (request) =>
      placeSensor(db, await siteOf(request), request.params.sensorId, request.body).then(() => DONE),
  );

  app.put(
    `${SITE}/consent`,
    {
      schema: { summary: 'Let the operator show a site to guests', params: siteParams, body: consentSchema },
    },
    async (request) => setConsent(db, await siteOf(request), request.body).then(() => DONE),
  );

  app.delete(
    `${SITE}/consent`,
    { schema: { summary: 'Take that consent back, which withdraws a published site', params: siteParams } },
    async (request) => setConsent(db, await siteOf(request), null).then(() => DONE),
  );

  app.get(
    `${SITE}/alerts`,
    { schema: { summary: 'A site’s alert rules, and the alerts that they fired', params: siteParams } },
    async (request) => readSiteAlerts(db, await siteOf(request)),
  );

  app.put(
    `${SITE}/rules/:ruleId`,
    { schema: { summary: 'Make or change an alert rule', params: ruleParams, body: ruleSchema } },
    async (request) =>
      saveRule(services, await siteOf(request), { ...request.body, id: request.params.ruleId }).then(
        () => DONE,
      ),
  );

  app.delete(
    `${SITE}/rules/:ruleId`,
    { schema: { summary: 'Delete an alert rule. Its fired alerts stay', params: ruleParams } },
    async (request) => {
      await db
        .deleteFrom('alertRules')
        .where('accountId', '=', request.accountId)
        .where('id', '=', request.params.ruleId)
        .where('sensorId', 'in', sensorsOf(db, await siteOf(request)).select('id'))
        .execute();
      return DONE;
    },
  );

  app.get(
    NEWS_PATH,
    { schema: { summary: 'Each rule’s newest alert of the last day, for a device to show' } },
    async ({ accountId }): Promise<NewsReply> => {
      const hasSites = (await sitesOf(accountId)).length > 0;
      return { hasSites, alerts: hasSites ? await readNews(services, accountId) : [] };
    },
  );
};
