import type { ReactElement } from 'react';

import { Card } from '../../shared/ui/Card';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';

export const PostSkeleton = ({ count }: { count: number }): ReactElement => (
  <Skeleton count={count}>
    <Card>
      <SkeletonBlock width={72} height={24} />
      <SkeletonBlock width="80%" height={16} />
      <SkeletonBlock height={10} />
      <SkeletonBlock width="60%" height={10} />
    </Card>
  </Skeleton>
);
