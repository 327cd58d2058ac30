import { randomUUID } from 'node:crypto';
import { SyncEngine } from '@/services/planner/sync-engine';
import { ServerClock } from '@/services/server-clock';
import { AppError } from '@/utils/errors';
import { DEFAULT_FIELDS } from '../../support/planner-records';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage as Android implements it: values are stored as UTF-8, and one over 2 MB cannot be read. */
function createAndroidStore(valuesByKey) {
  return {
    getAllKeys: async () => [...valuesByKey.keys()].sort(),
    async getItem(key) {
      if (valuesByKey.get(key)?.length > ANDROID_MAX_VALUE_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return valuesByKey.get(key)?.toString() ?? null;
    },
    multiSet: async (entries) => entries.forEach(([key, value]) => valuesByKey.set(key, Buffer.from(value))),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
  };
}

/** The app's sync engine with in-memory storage and a clock of its own, connected to the API as `user`. */
export async function createDevice(user, { clockErrorMs = 0 } = {}) {
  const valuesByKey = new Map();
  const device = {
    user,
    valuesByKey,
    store: createAndroidStore(valuesByKey),
    clockErrorMs,
    isOnline: true,
    /** Runs between the server's handling of a request and the delivery of its response. */
    onResponse: async (_request) => {},
    requests: [],
    engine: undefined,
    state: undefined,
    enqueueEdits: (...edits) => device.engine.enqueueEdits(edits),
    syncProjects: () => device.engine.syncProjects(),
    /** Drops everything that is in memory only. */
    async restart() {
      await device.engine?.stop();
      const clock = new ServerClock(() => Date.now() + device.clockErrorMs);
      device.engine = new SyncEngine({
        store: device.store,
        clock,
        transport: (request) => sendRequest(clock, request),
        onChange: (state) => (device.state = state),
      });
      await device.engine.load();
    },
  };

  async function sendRequest(clock, request) {
    if (!device.isOnline) throw new AppError('network', 'device is offline');
    device.requests.push(request);
    const { status, headers, body } = await device.user.request(request.method, request.url, request.data);
    await device.onResponse(request);
    if (status >= 400) throw new AppError(body.code, body.message);
    clock.recordServerTime(Number(headers.get('server-time')));
    return body;
  }

  await device.restart();
  await device.syncProjects();
  return device;
}

/** Returns functions that build edits of the project `projectId`. */
export function createEditBuilder(projectId = randomUUID()) {
  return {
    projectId,
    buildCreation: (kind, fields = {}) => ({
      action: 'create',
      kind,
      id: kind === 'project' ? projectId : randomUUID(),
      projectId,
      fields: { ...DEFAULT_FIELDS[kind], ...fields },
    }),
    buildUpdate: (kind, id, fields) => ({ action: 'update', kind, id, projectId, fields }),
    buildDeletion: (kind, id) => ({ action: 'delete', kind, id, projectId }),
  };
}
