import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { MakeoverLoader } from '@/components/makeover/result/MakeoverLoader';
import { FullScreenCompare } from '@/components/makeover/slider/FullScreenCompare';

export default function CompareScreen(): ReactElement {
  return (
    <MakeoverLoader>
      {({ id, sourceImageUrl, resultImageUrl }) =>
        resultImageUrl ? (
          <FullScreenCompare makeoverId={id} beforeUrl={sourceImageUrl} afterUrl={resultImageUrl} />
        ) : (
          <Redirect href={`/makeover/${id}`} />
        )
      }
    </MakeoverLoader>
  );
}
