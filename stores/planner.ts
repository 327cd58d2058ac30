import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ProjectDetail } from '@renolark/contract';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { sendRequest } from '@/services/http';
import { INITIAL_PLANNER_STATE, SyncEngine, type PlannerState } from '@/services/planner/sync-engine';
import { serverClock } from '@/services/server-clock';
import { buildProjectUpdate } from '@/utils/planner/build-edits';
import type { Edit } from '@/utils/planner/edits';
import { registerResetHandler } from './local-data';
import { useSessionStore } from './session';

export const usePlannerStore = create<PlannerState>(() => INITIAL_PLANNER_STATE);

function createEngine(): SyncEngine {
  return new SyncEngine({
    store: AsyncStorage,
    transport: sendRequest,
    clock: serverClock,
    onChange: usePlannerStore.setState,
  });
}

let engine = createEngine();

/** Without a session the storage may be about to be cleared, and must not be loaded. */
const isSignedIn = (): boolean => useSessionStore.getState().session !== null;

/** Loads the stored projects, and exchanges changes with the server unless the device is offline. */
export async function syncPlanner(): Promise<void> {
  if (isSignedIn()) await (onlineManager.isOnline() ? engine.syncProjects() : engine.load());
}

/** Applies `edits` at once, stores them, and sends them when the device is online. */
export function submitEdits(...edits: Edit[]): void {
  if (!isSignedIn()) return;
  const currentEngine = engine;
  void currentEngine.enqueueEdits(edits).then(() => {
    if (onlineManager.isOnline()) void currentEngine.pushEdits();
  });
}

export function dismissRejections(): void {
  engine.dismissRejections();
}

function findProject(id: string): ProjectDetail | undefined {
  return usePlannerStore.getState().projects.find((project) => project.id === id);
}

export function movePhase(projectId: string, phaseId: string, toIndex: number): void {
  const currentOrder = findProject(projectId)?.phases.map((phase) => phase.id) ?? [];
  if (!currentOrder.includes(phaseId) || currentOrder[toIndex] === phaseId) return;
  const phaseOrder = currentOrder.filter((id) => id !== phaseId);
  phaseOrder.splice(toIndex, 0, phaseId);
  submitEdits(buildProjectUpdate(projectId, { phaseOrder }));
}

/**
 * Resolves once the server has the project and its budget, or to null when the project is deleted.
 * Rejects with the sync error when the server cannot be brought up to date.
 */
export async function resolveSyncedProjectId(projectId: string | null | undefined): Promise<string | null> {
  if (!projectId) return null;
  const isSynced = (): boolean =>
    findProject(projectId) !== undefined &&
    !usePlannerStore.getState().queue.some(({ edit }) => edit.id === projectId);
  if (!isSynced()) await engine.syncProjects();
  if (isSynced()) return projectId;
  const { syncError } = usePlannerStore.getState();
  if (syncError) throw syncError;
  return null;
}

registerResetHandler(async () => {
  await engine.stop();
  engine = createEngine();
  usePlannerStore.setState(INITIAL_PLANNER_STATE);
});
