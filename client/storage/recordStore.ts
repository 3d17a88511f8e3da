import { z } from 'zod/mini';

import type { KeyValueStore } from '@/platform/KeyValueStore';
import { defineSingleton, type Services } from '@/platform/Services';

import { getCorruptRecordReporter, type CorruptRecordReporter } from './corruptRecords';

const CORRUPT_KEY_PREFIX = 'corrupt/';

interface RecordDefinition<Value> {
  name: string;
  /** Stored with each record. Raising it requires a migration from every earlier version. */
  version: number;
  schema: z.core.$ZodType<Value>;
}

export interface StoredRecord<Value> {
  id: string;
  value: Value;
}

/** Validated, versioned records under one key each, so a corrupt one cannot affect the others. */
class RecordStore<Value> {
  private readonly keyPrefix: string;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly definition: RecordDefinition<Value>,
    private readonly keyValueStore: KeyValueStore,
    private readonly reporter: CorruptRecordReporter,
  ) {
    this.keyPrefix = `${definition.name}/`;
  }

  get(id: string): Promise<Value | null> {
    return this.enqueue(() => this.readRecord(id));
  }

  set(id: string, value: Value): Promise<void> {
    return this.enqueue(() => this.writeRecord(id, value));
  }

  /** No other operation runs between the read and the write. Returns the new value. */
  update(id: string, computeValue: (current: Value | null) => Value): Promise<Value> {
    return this.enqueue(async () => {
      const value = computeValue(await this.readRecord(id));
      await this.writeRecord(id, value);
      return value;
    });
  }

  remove(id: string): Promise<void> {
    return this.enqueue(() => this.keyValueStore.removeItem(this.keyPrefix + id));
  }

  list(): Promise<StoredRecord<Value>[]> {
    return this.enqueue(async () => {
      const records: StoredRecord<Value>[] = [];
      for (const key of await this.listKeys(this.keyPrefix)) {
        const id = key.slice(this.keyPrefix.length);
        const value = await this.readRecord(id);
        if (value !== null) records.push({ id, value });
      }
      return records;
    });
  }

  /** Removes every record, the corrupt ones too. */
  clear(): Promise<void> {
    return this.enqueue(async () => {
      const keys = await this.listKeys(this.keyPrefix);
      const corruptKeys = await this.listKeys(CORRUPT_KEY_PREFIX + this.keyPrefix);
      await Promise.all([...keys, ...corruptKeys].map((key) => this.keyValueStore.removeItem(key)));
    });
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    // A failure reaches its own caller through `result` and must not block later operations.
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private writeRecord(id: string, value: Value): Promise<void> {
    const { version, schema } = this.definition;
    const json = JSON.stringify({ version, value: z.parse(schema, value) });
    return this.keyValueStore.setItem(this.keyPrefix + id, json);
  }

  private async readRecord(id: string): Promise<Value | null> {
    const key = this.keyPrefix + id;
    const json = await this.keyValueStore.getItem(key);
    if (json === null) return null;
    const { version, schema } = this.definition;
    try {
      const envelope = z.object({ version: z.literal(version), value: z.unknown() });
      return z.parse(schema, envelope.parse(JSON.parse(json)).value);
    } catch {
      // The text is kept under another key, where a later write to `key` cannot destroy it.
      await this.keyValueStore.setItem(CORRUPT_KEY_PREFIX + key, json);
      await this.keyValueStore.removeItem(key);
      this.reporter.report(key);
      return null;
    }
  }
}

export function defineRecordStore<Value>(
  definition: RecordDefinition<Value>,
): (services: Services) => RecordStore<Value> {
  return defineSingleton(
    (services) =>
      new RecordStore(definition, services.keyValueStore, getCorruptRecordReporter(services)),
  );
}
