import type { ErrorCode } from '@renolark/contract';
import { getErrorCode } from '@/utils/errors';
import type { Edit } from '@/utils/planner/edits';
import type { ServerClock } from '../server-clock';
import { fetchProjects, sendEdit, type Transport } from './api';
import { INITIAL_REPLICA_STATE, Replica, type ReplicaState } from './replica';
import { PlannerStorage, type KeyValueStore, type QueueEntry } from './storage';

export interface PlannerState extends ReplicaState {
  /** Why the latest attempt failed, or null when it succeeded. */
  syncError: Error | null;
  consecutiveFailureCount: number;
}

export const INITIAL_PLANNER_STATE: PlannerState = {
  ...INITIAL_REPLICA_STATE,
  syncError: null,
  consecutiveFailureCount: 0,
};

interface SyncEngineOptions {
  store: KeyValueStore;
  transport: Transport;
  clock: ServerClock;
  onChange(state: PlannerState): void;
}

/** Repeating a request that failed with one of these codes cannot succeed. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'invalid_request',
  'not_found',
  'limit_exceeded',
  'request_too_large',
];

/** Sends one user's queued edits in order and downloads their projects. At most one run is in progress. */
export class SyncEngine {
  private state = INITIAL_PLANNER_STATE;
  private readonly replica: Replica;
  private loading: Promise<void> | null = null;
  private activeRun: Promise<void> | null = null;
  private isPullRequested = false;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.replica = new Replica(new PlannerStorage(options.store), options.clock, (state) =>
      this.setState(state),
    );
  }

  /** Reads the stored projects and queue, once. */
  load(): Promise<void> {
    this.loading ??= this.replica.load();
    return this.loading;
  }

  /** Once loaded, applies `edits` synchronously. Resolves when they are stored, and sends nothing. */
  async enqueueEdits(edits: Edit[]): Promise<void> {
    if (!this.state.isLoaded) await this.load();
    await this.replica.enqueueEdits(edits);
  }

  /** Sends the queue. A failure is reported as `syncError`, and keeps the unsent edits. */
  pushEdits(): Promise<void> {
    this.activeRun ??= this.runUntilIdle();
    return this.activeRun;
  }

  /** Like `pushEdits`, and then downloads what changed on the server. */
  syncProjects(): Promise<void> {
    this.isPullRequested = true;
    return this.pushEdits();
  }

  dismissRejections(): void {
    this.replica.setRejections([]);
  }

  /** Resolves once the engine can no longer write to storage, send an edit or report a change. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.replica.close();
  }

  private setState(changes: Partial<PlannerState>): void {
    this.state = { ...this.state, ...changes };
    if (!this.isStopped) this.options.onChange(this.state);
  }

  private async runUntilIdle(): Promise<void> {
    let syncError: Error | null = null;
    try {
      await this.load();
      while (!this.isStopped && (this.state.queue.length > 0 || this.isPullRequested)) {
        if (this.state.queue.length > 0) await this.sendQueue();
        else await this.pullProjects();
      }
    } catch (error) {
      syncError = error instanceof Error ? error : new Error(String(error));
      // The next run must not clear syncError while the snapshot is still outdated.
      this.isPullRequested = true;
    }
    this.activeRun = null;
    this.setState({
      syncError,
      consecutiveFailureCount: syncError ? this.state.consecutiveFailureCount + 1 : 0,
    });
  }

  private async sendQueue(): Promise<void> {
    try {
      for (const entry of this.state.queue) {
        if (this.isStopped) return;
        await this.sendEntry(entry);
      }
    } finally {
      await this.replica.saveSnapshot();
    }
  }

  private async sendEntry(entry: QueueEntry): Promise<void> {
    try {
      await sendEdit(this.options.transport, entry);
      this.replica.acceptEntry(entry);
    } catch (error) {
      const code = PERMANENT_ERROR_CODES.find((candidate) => candidate === getErrorCode(error));
      if (!code) throw error;
      this.replica.rejectEntry(entry, code);
      // The usual cause is a deletion on another device.
      this.isPullRequested = true;
    }
  }

  private async pullProjects(): Promise<void> {
    this.isPullRequested = false;
    const projects = await fetchProjects(this.options.transport, this.replica.getSnapshot());
    await this.replica.replaceSnapshot(projects);
  }
}
