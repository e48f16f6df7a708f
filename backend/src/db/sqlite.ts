import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const PREPARED_SQL_CHARACTERS = 500_000;

class LockingDriver extends SqliteDriver {
  /** Waits for the write lock first. A transaction that has read cannot wait for it, and fails if another process writes. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  /** Kysely would run a migration's statements singly, and one cut off halfway could never run again. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely prepares each query afresh, which for an insert of 1,000 rows is a good part of its cost. */
function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: PREPARED_SQL_CHARACTERS,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => connection.close(),
    // SQLite rolls back by itself on a full disk. Unless Kysely sees that, its own rollback fails and hides the cause.
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // WAL's default does not flush each commit, and an acknowledged record must survive a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // An insert of many rows keeps a journal of its own, which would spill to a temporary file.
  connection.pragma('temp_store = MEMORY');
  // 16 MB, not 4: each batch of a long sync rewrites the same index pages, which a checkpoint copies only once.
  connection.pragma('wal_autocheckpoint = 4000');
  const database = keepingStatements(connection);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new LockingDriver({ database }),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
