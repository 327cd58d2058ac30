import { makeWorkerUtils } from 'graphile-worker';
import type { Feature } from '../../platform/feature';

export { admitJob, type AdmittedJob } from './admission';
export { readJobWhenChanged, registerJobEvents } from './events';
export { createJobTask, type JobHandler } from './execution';
export { deleteJob, filterOwnedJob, IS_OVERDUE, reportJob, timeOutOverdueJobs, type JobRef } from './records';
export { startJobSweeper } from './sweeper';

export const jobsFeature: Feature = {
  async runMaintenance({ settings }) {
    const workerUtils = await makeWorkerUtils({ connectionString: settings.DATABASE_URL });
    try {
      await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
    } finally {
      await workerUtils.release();
    }
  },
};
