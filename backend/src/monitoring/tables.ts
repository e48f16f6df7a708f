import type { Comparator } from '@sugarhouse/core/monitoring/alerts';
import type { Channel } from '@sugarhouse/core/monitoring/gateway';
import type { Reading } from '@sugarhouse/core/monitoring/site';
import {
  sql,
  SqliteIntrospector,
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Migration,
} from 'kysely';

type Flag = 0 | 1;

export interface SiteRow {
  id: string;
  accountId: string;
  name: string;
  createdAt: number;
  mapId: string | null;
  keyHash: string | null;
  lastPostAt: number | null;
  /** The roll-ups hold every reading up to this time, and none after it. */
  rolledUpTo: number;
  /** Readings posted since `rolledUpTo` last moved, refused ones and repeats included. */
  waiting: number;
  /** Null until the first reading. */
  simulated: Flag | null;
  /** Set while the owner consents to publishing. */
  publicName: string | null;
  showsNames: Flag;
  /** Unique, so that one site at most is published. */
  published: 1 | null;
}

export interface SensorRow extends Channel {
  accountId: string;
  siteId: string;
  position: number;
  name: string;
  atPump: Flag;
  lineId: string | null;
  pinId: string | null;
}

interface OfSensor {
  accountId: string;
  sensorId: string;
}

interface Condition {
  comparator: Comparator;
  threshold: number;
}

declare module '../db/tables' {
  interface Tables {
    sites: SiteRow;
    sensors: SensorRow;
    readings: OfSensor & Reading;
    /** One UTC day of a sensor as two JSON series: by two hours, and by ten minutes. */
    rollUps: OfSensor & { day: number; overview: string; detail: string };
    alertRules: OfSensor &
      Condition & { id: string; enabled: Flag; createdAt: number; lastFiredAt: number | null };
    /** Each keeps its rule's condition, and outlives the rule. */
    firedAlerts: OfSensor & Reading & Condition & { ruleId: string; firedAt: number };
  }
}

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export const monitoringMigrations: Record<string, Migration> = {
  '060-monitoring': {
    async up({ schema, introspection }) {
      // Rows follow their site when it is deleted with its account, or linked to another.
      const childTable = (name: string, parent: string, key: string): CreateTableBuilder<string, string> =>
        schema
          .createTable(name)
          .$call((table): CreateTableBuilder<string, string> => table)
          .addColumn('accountId', 'text', required)
          .addColumn(key, 'text', required)
          .addForeignKeyConstraint(`${name}Parent`, ['accountId', key], parent, ['accountId', 'id'], (link) =>
            link.onDelete('cascade').onUpdate('cascade'),
          );

      await schema
        .createTable('sites')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('accountId', 'text', (column) =>
          column.notNull().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('name', 'text', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('mapId', 'text')
        .addColumn('keyHash', 'text', (column) => column.unique())
        .addColumn('lastPostAt', 'bigint')
        .addColumn('rolledUpTo', 'bigint', required)
        .addColumn('waiting', 'integer', required)
        .addColumn('simulated', 'integer')
        .addColumn('publicName', 'text')
        .addColumn('showsNames', 'integer', required)
        .addColumn('published', 'integer', (column) => column.unique())
        .addUniqueConstraint('sitesOfAccount', ['accountId', 'id'])
        .execute();

      await childTable('sensors', 'sites', 'siteId')
        .addColumn('id', 'text', required)
        .addColumn('channel', 'text', required)
        .addColumn('position', 'integer', required)
        .addColumn('name', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('unit', 'text', required)
        .addColumn('fullAt', 'double precision')
        .addColumn('atPump', 'integer', required)
        .addColumn('lineId', 'text')
        .addColumn('pinId', 'text')
        .addPrimaryKeyConstraint('sensorsKey', ['accountId', 'id'])
        .addUniqueConstraint('sensorsChannel', ['siteId', 'channel'])
        .execute();

      await childTable('readings', 'sensors', 'sensorId')
        .addColumn('at', 'bigint', required)
        .addColumn('value', 'double precision', required)
        .addPrimaryKeyConstraint('readingsKey', ['accountId', 'sensorId', 'at'])
        .modifyEnd(introspection instanceof SqliteIntrospector ? sql`without rowid` : sql``)
        .execute();

      await childTable('rollUps', 'sensors', 'sensorId')
        .addColumn('day', 'bigint', required)
        .addColumn('overview', 'text', required)
        .addColumn('detail', 'text', required)
        .addPrimaryKeyConstraint('rollUpsKey', ['accountId', 'sensorId', 'day'])
        .execute();

      await childTable('alertRules', 'sensors', 'sensorId')
        .addColumn('id', 'text', required)
        .addColumn('comparator', 'text', required)
        .addColumn('threshold', 'double precision', required)
        .addColumn('enabled', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('lastFiredAt', 'bigint')
        .addPrimaryKeyConstraint('alertRulesKey', ['accountId', 'id'])
        .execute();

      await childTable('firedAlerts', 'sensors', 'sensorId')
        .addColumn('firedAt', 'bigint', required)
        .addColumn('ruleId', 'text', required)
        .addColumn('at', 'bigint', required)
        .addColumn('value', 'double precision', required)
        .addColumn('comparator', 'text', required)
        .addColumn('threshold', 'double precision', required)
        .addPrimaryKeyConstraint('firedAlertsKey', ['accountId', 'firedAt', 'ruleId'])
        .execute();
    },
  },
};
