import type { ReactElement } from 'react';
import { FailedMakeover } from '@/components/makeover/result/FailedMakeover';
import { FinishedMakeover } from '@/components/makeover/result/FinishedMakeover';
import { MakeoverLoader } from '@/components/makeover/result/MakeoverLoader';
import { RunningMakeover } from '@/components/makeover/result/RunningMakeover';

export default function ResultScreen(): ReactElement {
  return (
    <MakeoverLoader>
      {(makeover, hasPollFailed) => {
        if (makeover.status === 'failed') return <FailedMakeover makeover={makeover} />;
        if (makeover.resultImageUrl)
          return <FinishedMakeover makeover={makeover} resultImageUrl={makeover.resultImageUrl} />;
        return <RunningMakeover makeover={makeover} hasPollFailed={hasPollFailed} />;
      }}
    </MakeoverLoader>
  );
}
