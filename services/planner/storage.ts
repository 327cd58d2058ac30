import { errorSchema, projectDetailSchema, timestampSchema, type ProjectDetail } from '@renolark/contract';
import { z } from 'zod';
import { editSchema } from '@/utils/planner/edits';

/** The part of AsyncStorage that the planner uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

const queueEntrySchema = z.object({ sequence: z.int(), updatedAt: timestampSchema, edit: editSchema });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

const rejectionSchema = z.object({ recordName: z.string().nullable(), code: errorSchema.shape.code });
export type Rejection = z.infer<typeof rejectionSchema>;

const lastPullSchema = z.object({ clockOffsetMs: z.number().nullable() });
type LastPull = z.infer<typeof lastPullSchema>;

const PROJECT_PREFIX = 'renolark.planner.v1.project.';
const EDIT_PREFIX = 'renolark.planner.v1.edit.';
const REJECTIONS_KEY = 'renolark.planner.v1.rejections';
const LAST_PULL_KEY = 'renolark.planner.v1.last-pull';
/** At most 1.2 MB of UTF-8. Android cannot read a value over 2 MB. */
const MAX_CHUNK_LENGTH = 400_000;

const getEntryKey = ({ sequence, edit }: QueueEntry): string => `${EDIT_PREFIX}${sequence}.${edit.id}`;
const getChunkKey = (projectId: string, index: number): string => `${PROJECT_PREFIX}${projectId}.${index}`;

function filterChunkKeys(keys: readonly string[], projectId: string): string[] {
  return keys.filter((key) => key.startsWith(PROJECT_PREFIX + projectId));
}

function splitIntoChunks(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) return [text];
  // Half of a surrogate pair does not survive the conversion to UTF-8.
  const endsInsidePair = /[\uD800-\uDBFF]/.test(text.charAt(MAX_CHUNK_LENGTH - 1));
  const length = endsInsidePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, length), ...splitIntoChunks(text.slice(length))];
}

/** The planner's storage format, which docs/planner.md describes. An unreadable value affects no other. */
export class PlannerStorage {
  constructor(private readonly store: KeyValueStore) {}

  /** Resolves to undefined when the value is missing, unreadable or malformed. */
  private async readJson<Value>(schema: z.ZodType<Value>, keys: string[]): Promise<Value | undefined> {
    try {
      const chunks = await Promise.all(keys.map((key) => this.store.getItem(key)));
      return schema.parse(JSON.parse(chunks.join('')));
    } catch {
      return undefined;
    }
  }

  private async removeKeys(keys: string[]): Promise<void> {
    // AsyncStorage rejects an empty list on Android.
    if (keys.length > 0) await this.store.multiRemove(keys);
  }

  async readProjects(): Promise<{ projects: ProjectDetail[]; unreadableIds: string[] }> {
    const keys = await this.store.getAllKeys();
    const ids = keys
      .filter((key) => key.startsWith(PROJECT_PREFIX))
      .map((key) => key.slice(PROJECT_PREFIX.length, key.lastIndexOf('.')));
    const projects: ProjectDetail[] = [];
    const unreadableIds: string[] = [];
    for (const id of new Set(ids)) {
      const sortedKeys = filterChunkKeys(keys, id).map((_key, index) => getChunkKey(id, index));
      const project = await this.readJson(projectDetailSchema, sortedKeys);
      if (project) projects.push(project);
      else unreadableIds.push(id);
    }
    return { projects, unreadableIds };
  }

  async writeProject(project: ProjectDetail): Promise<void> {
    const chunks = splitIntoChunks(JSON.stringify(project));
    const storedCount = filterChunkKeys(await this.store.getAllKeys(), project.id).length;
    // Surplus chunks are emptied instead of removed, so that one call replaces the whole value.
    while (chunks.length < storedCount) chunks.push('');
    await this.store.multiSet(chunks.map((chunk, index) => [getChunkKey(project.id, index), chunk]));
  }

  async removeProject(id: string): Promise<void> {
    await this.removeKeys(filterChunkKeys(await this.store.getAllKeys(), id));
  }

  async readQueue(): Promise<QueueEntry[]> {
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(EDIT_PREFIX));
    const entries = await Promise.all(keys.map((key) => this.readJson(queueEntrySchema, [key])));
    return entries
      .filter((entry) => entry !== undefined)
      .sort((first, second) => first.sequence - second.sequence);
  }

  writeQueueEntries(entries: QueueEntry[]): Promise<void> {
    return this.store.multiSet(entries.map((entry) => [getEntryKey(entry), JSON.stringify(entry)]));
  }

  removeQueueEntries(entries: QueueEntry[]): Promise<void> {
    return this.removeKeys(entries.map(getEntryKey));
  }

  async readRejections(): Promise<Rejection[]> {
    return (await this.readJson(z.array(rejectionSchema), [REJECTIONS_KEY])) ?? [];
  }

  writeRejections(rejections: Rejection[]): Promise<void> {
    return this.store.multiSet([[REJECTIONS_KEY, JSON.stringify(rejections)]]);
  }

  readLastPull(): Promise<LastPull | undefined> {
    return this.readJson(lastPullSchema, [LAST_PULL_KEY]);
  }

  writeLastPull(lastPull: LastPull): Promise<void> {
    return this.store.multiSet([[LAST_PULL_KEY, JSON.stringify(lastPull)]]);
  }
}
