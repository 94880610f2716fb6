import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { OperationQueue } from '../common/OperationQueue';
import type { SqlConnection } from '../common/systemServices';
import { MIGRATIONS } from './migrations';

export type QueryBuilder = SqliteRemoteDatabase;

/** The database was written by a later release. The message is text for the user. */
export class NewerDatabaseError extends Error {
  constructor() {
    super('The saved data is from a newer version of Scan Browser. Update the app to open it.');
    this.name = 'NewerDatabaseError';
  }
}

/**
 * The app's SQLite database. All statements share one connection, so operations run one at a
 * time; otherwise a rollback would also undo another caller's write.
 */
export class Database {
  private readonly queue = new OperationQueue();
  private readonly queryBuilder: QueryBuilder;

  private constructor(
    private readonly connection: SqlConnection,
    /** `true` if this call to `open` created the tables. */
    readonly isNew: boolean,
  ) {
    this.queryBuilder = drizzle(async (sql, parameters, method) => {
      const rows = await connection.executeQuery(sql, parameters);
      // For `get`, drizzle expects the row itself, and `undefined` if there is none.
      return { rows: method === 'get' ? rows[0]! : rows };
    });
  }

  /** Applies the pending migrations. On failure, closes `connection` and rejects. */
  static async open(connection: SqlConnection): Promise<Database> {
    try {
      const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
      const storedVersion = Number(versionRow?.[0]);
      if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError();
      // A cleared log must not leave badge numbers in the file's free pages.
      await connection.executeQuery('PRAGMA secure_delete = ON', []);
      const database = new Database(connection, storedVersion === 0);
      if (storedVersion < MIGRATIONS.length) await database.applyMigrations(storedVersion);
      return database;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  /** Runs `operation` alone on the connection. It must not wait for another operation. */
  runOperation<Result>(operation: (query: QueryBuilder) => Promise<Result>): Promise<Result> {
    return this.queue.enqueueOperation(async () => operation(this.queryBuilder));
  }

  /** Like `runOperation`, and stores either all of the operation's writes or none. */
  runTransaction<Result>(operation: (query: QueryBuilder) => Promise<Result>): Promise<Result> {
    return this.runOperation(async (query) => {
      await this.executeStatement('BEGIN IMMEDIATE');
      try {
        const result = await operation(query);
        await this.executeStatement('COMMIT');
        return result;
      } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
        // drizzle's own transaction() would report that failure in place of the cause.
        await this.executeStatement('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Closes the connection after the queued operations. */
  close(): Promise<void> {
    return this.runOperation(() => this.connection.close());
  }

  private applyMigrations(storedVersion: number): Promise<void> {
    return this.runTransaction(async () => {
      for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
        await this.executeStatement(statement);
      }
      await this.executeStatement(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }

  private async executeStatement(statement: string): Promise<void> {
    await this.connection.executeQuery(statement, []);
  }
}
