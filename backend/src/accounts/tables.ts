import type { ClientId } from '@sugarhouse/core/accounts/oauth';
import type { ColumnDefinitionBuilder, Migration } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    accounts: { id: string; email: string; passwordHash: string; createdAt: number };
    /** One installation's place in an account. It outlives its tokens while it has records to upload. */
    devices: {
      id: string;
      accountId: string;
      installId: string;
      clientId: ClientId;
      name: string;
      lotLetter: string | null;
      createdAt: number;
      lastSeenAt: number;
    };
    tokens: {
      accessHash: string;
      refreshHash: string;
      accountId: string;
      deviceId: string;
      /** How many refreshes lie between this pair and the sign-in. */
      generation: number;
      accessExpiresAt: number;
      refreshExpiresAt: number;
    };
    authorizationCodes: {
      hash: string;
      accountId: string;
      clientId: string;
      redirectUri: string;
      codeChallenge: string;
      expiresAt: number;
    };
    /** Keyed by a hash of an email or network address, so guesses at unknown accounts count too. */
    signInFailures: { key: string; count: number; expiresAt: number };
  }
}

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('accounts.id').onDelete('cascade');

export const accountsMigrations: Record<string, Migration> = {
  '010-accounts': {
    async up({ schema }) {
      await schema
        .createTable('accounts')
        .addColumn('id', 'text', primaryKey)
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('passwordHash', 'text', required)
        .addColumn('createdAt', 'bigint', required)
        .execute();
      await schema
        .createTable('devices')
        .addColumn('id', 'text', primaryKey)
        .addColumn('accountId', 'text', owner)
        .addColumn('installId', 'text', required)
        .addColumn('clientId', 'text', required)
        .addColumn('name', 'text', required)
        .addColumn('lotLetter', 'text')
        .addColumn('createdAt', 'bigint', required)
        .addColumn('lastSeenAt', 'bigint', required)
        .addUniqueConstraint('devicesByInstall', ['accountId', 'clientId', 'installId'])
        .addUniqueConstraint('devicesByLotLetter', ['accountId', 'lotLetter'])
        .execute();
      await schema
        .createTable('tokens')
        .addColumn('accessHash', 'text', primaryKey)
        .addColumn('refreshHash', 'text', (column) => column.notNull().unique())
        .addColumn('accountId', 'text', owner)
        .addColumn('deviceId', 'text', (column) =>
          column.notNull().references('devices.id').onDelete('cascade'),
        )
        .addColumn('generation', 'integer', required)
        .addColumn('accessExpiresAt', 'bigint', required)
        .addColumn('refreshExpiresAt', 'bigint', required)
        .execute();
      await schema.createIndex('tokensByAccount').on('tokens').column('accountId').execute();
      await schema.createIndex('tokensByDevice').on('tokens').column('deviceId').execute();
      await schema
        .createTable('authorizationCodes')
        .addColumn('hash', 'text', primaryKey)
        .addColumn('accountId', 'text', owner)
        .addColumn('clientId', 'text', required)
        .addColumn('redirectUri', 'text', required)
        .addColumn('codeChallenge', 'text', required)
        .addColumn('expiresAt', 'bigint', required)
        .execute();
      await schema
        .createTable('signInFailures')
        .addColumn('key', 'text', primaryKey)
        .addColumn('count', 'integer', required)
        .addColumn('expiresAt', 'bigint', required)
        .execute();
    },
  },
};
