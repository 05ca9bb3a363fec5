import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';

export const QuestionSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonBlock width="30%" />
    <SkeletonBlock height={22} />
    <SkeletonBlock width="70%" height={22} />
    {[0, 1, 2, 3].map((index) => (
      <SkeletonBlock key={index} height={54} />
    ))}
  </Skeleton>
);
