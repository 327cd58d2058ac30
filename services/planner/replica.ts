import type { ErrorCode, ProjectDetail } from '@renolark/contract';
import { applyEdit, findEditedRecord } from '@/utils/planner/apply-edit';
import type { Edit } from '@/utils/planner/edits';
import type { ServerClock } from '../server-clock';
import type { PlannerStorage, QueueEntry, Rejection } from './storage';

export interface ReplicaState {
  isLoaded: boolean;
  /** False until every project of the account is on the device. */
  isComplete: boolean;
  /** The server's projects with the queued edits applied, newest first. */
  projects: ProjectDetail[];
  queue: QueueEntry[];
  rejections: Rejection[];
  /** True while some queued edit exists in memory only. */
  hasUnstoredEdits: boolean;
}

export const INITIAL_REPLICA_STATE: ReplicaState = {
  isLoaded: false,
  isComplete: false,
  projects: [],
  queue: [],
  rejections: [],
  hasUnstoredEdits: false,
};

/** Matches no revision of the server, so that the next pull downloads the merged project. */
const STALE_REVISION = 0;

function getRecordName(record: { title: string } | { name: string }): string {
  return 'title' in record ? record.title : record.name;
}

/** The device's copy of one user's planner: a snapshot of the server's projects and a queue of edits. */
export class Replica {
  state = INITIAL_REPLICA_STATE;
  private snapshot: ProjectDetail[] = [];
  /** The snapshot's projects as they are in storage. An unreadable one is null. */
  private readonly storedProjects = new Map<string, ProjectDetail | null>();
  /** Answered entries. They stay in storage until the snapshot that contains them is stored. */
  private settledEntries: QueueEntry[] = [];
  private nextSequence = 1;
  private lastWrite = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: PlannerStorage,
    private readonly clock: ServerClock,
    private readonly onChange: (state: ReplicaState) => void,
  ) {}

  async load(): Promise<void> {
    const [{ projects, unreadableIds }, queue, rejections, lastPull] = await Promise.all([
      this.storage.readProjects(),
      this.storage.readQueue(),
      this.storage.readRejections(),
      this.storage.readLastPull(),
    ]);
    this.clock.offsetMs ??= lastPull?.clockOffsetMs ?? null;
    this.snapshot = projects.sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
    for (const project of projects) this.storedProjects.set(project.id, project);
    for (const id of unreadableIds) this.storedProjects.set(id, null);
    this.nextSequence = (queue.at(-1)?.sequence ?? 0) + 1;
    const isComplete = lastPull !== undefined && unreadableIds.length === 0;
    this.setState({ isLoaded: true, isComplete, queue, rejections, projects: this.applyToSnapshot(queue) });
  }

  /** Applies `edits` synchronously, and resolves once the attempt to store them has ended. */
  enqueueEdits(edits: Edit[]): Promise<void> {
    if (edits.length === 0) return this.lastWrite;
    let { projects } = this.state;
    const entries: QueueEntry[] = [];
    for (const edit of edits) {
      const updatedAt = this.createTimestamp(projects, edit);
      projects = applyEdit(projects, edit, updatedAt);
      entries.push({ sequence: this.nextSequence++, updatedAt, edit });
    }
    this.setState({ projects, queue: [...this.state.queue, ...entries] });
    return this.scheduleWrite(() => this.storeEntries(entries));
  }

  acceptEntry(entry: QueueEntry): void {
    this.snapshot = applyEdit(this.snapshot, entry.edit, entry.updatedAt).map((project) =>
      project.id === entry.edit.projectId ? { ...project, revision: STALE_REVISION } : project,
    );
    this.settleEntry(entry);
  }

  rejectEntry(entry: QueueEntry, code: ErrorCode): void {
    const record = findEditedRecord(this.state.projects, entry.edit);
    this.settleEntry(entry);
    this.setState({ projects: this.applyToSnapshot(this.state.queue) });
    // The record is already gone from this device too: it was deleted here, or its parent was rejected.
    if (code === 'not_found' && !record && this.state.isComplete) return;
    const recordName = record && entry.edit.kind !== 'makeover' ? getRecordName(record) : null;
    this.setRejections([...this.state.rejections, { recordName, code }]);
  }

  setRejections(rejections: Rejection[]): void {
    this.setState({ rejections });
    void this.scheduleWrite(() => this.storage.writeRejections(rejections));
  }

  getSnapshot(): ProjectDetail[] {
    return this.snapshot;
  }

  replaceSnapshot(projects: ProjectDetail[]): Promise<void> {
    this.snapshot = projects;
    this.setState({ isComplete: true, projects: this.applyToSnapshot(this.state.queue) });
    return this.scheduleWrite(async () => {
      await this.storeSnapshot();
      await this.storage.writeLastPull({ clockOffsetMs: this.clock.offsetMs });
    });
  }

  saveSnapshot(): Promise<void> {
    return this.scheduleWrite(() => this.storeSnapshot());
  }

  /** Resolves once no write is in progress. Nothing is written or reported afterwards. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.lastWrite;
  }

  private setState(changes: Partial<ReplicaState>): void {
    this.state = { ...this.state, ...changes };
    if (!this.isClosed) this.onChange(this.state);
  }

  private applyToSnapshot(queue: QueueEntry[]): ProjectDetail[] {
    return queue.reduce(
      (projects, { edit, updatedAt }) => applyEdit(projects, edit, updatedAt),
      this.snapshot,
    );
  }

  /** Later than the record's own timestamp, so that an edit always wins over the value that it replaced. */
  private createTimestamp(projects: ProjectDetail[], edit: Edit): string {
    const record = findEditedRecord(projects, edit);
    const earliestMs = record ? Date.parse(record.updatedAt) + 1 : 0;
    return new Date(Math.max(this.clock.getTimeMs(), earliestMs)).toISOString();
  }

  private settleEntry(entry: QueueEntry): void {
    this.settledEntries.push(entry);
    const queue = this.state.queue.filter((queuedEntry) => queuedEntry !== entry);
    this.setState({ queue, hasUnstoredEdits: this.state.hasUnstoredEdits && queue.length > 0 });
  }

  /** Runs writes one at a time. What a failed write leaves out is written by the next one of its kind. */
  private scheduleWrite(write: () => Promise<void>): Promise<void> {
    if (!this.isClosed) this.lastWrite = this.lastWrite.then(write).catch(() => undefined);
    return this.lastWrite;
  }

  private async storeEntries(newEntries: QueueEntry[]): Promise<void> {
    try {
      await this.storage.writeQueueEntries(this.state.hasUnstoredEdits ? this.state.queue : newEntries);
      this.setState({ hasUnstoredEdits: false });
    } catch {
      this.setState({ hasUnstoredEdits: this.state.queue.length > 0 });
    }
  }

  /** Removes the settled entries last: a restart before that sends them again, which is idempotent. */
  private async storeSnapshot(): Promise<void> {
    const { snapshot, storedProjects, storage } = this;
    const settledCount = this.settledEntries.length;
    for (const id of [...storedProjects.keys()]) {
      if (snapshot.some((project) => project.id === id)) continue;
      await storage.removeProject(id);
      storedProjects.delete(id);
    }
    for (const project of snapshot) {
      if (storedProjects.get(project.id) === project) continue;
      await storage.writeProject(project);
      storedProjects.set(project.id, project);
    }
    await storage.removeQueueEntries(this.settledEntries.slice(0, settledCount));
    this.settledEntries = this.settledEntries.slice(settledCount);
  }
}
