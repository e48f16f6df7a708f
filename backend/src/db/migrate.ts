import { Migrator, type Migration } from 'kysely';
import { accountsMigrations } from '../accounts/tables';
import { syncMigrations } from '../sync/tables';
import { statementsMigrations } from '../statements/tables';
import { sharesMigrations } from '../shares/tables';
import { terrainMigrations } from '../terrain/tables';
import { monitoringMigrations } from '../monitoring/tables';
import { importsMigrations } from '../imports/tables';
import { feedbackMigrations } from '../feedback/tables';
import type { Database } from './tables';

// Names sort in the order they must run. A released migration never changes.
const migrations: Record<string, Migration> = {
  ...accountsMigrations,
  ...syncMigrations,
  ...statementsMigrations,
  ...sharesMigrations,
  ...terrainMigrations,
  ...monitoringMigrations,
  ...importsMigrations,
  ...feedbackMigrations,
};

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error;
}
