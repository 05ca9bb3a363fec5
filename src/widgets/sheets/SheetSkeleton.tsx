import type { ReactElement } from 'react';

import { RADII } from '../../shared/tokens/layout';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';

export const SheetSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonBlock width={84} height={24} />
    <SkeletonBlock width="80%" height={26} />
    <SkeletonBlock width="50%" height={10} />
    <SkeletonBlock height={8} color="surface" />
    <SkeletonBlock />
    <SkeletonBlock />
    <SkeletonBlock width="70%" />
    <SkeletonBlock height={156} radius={RADII.nested} />
    <SkeletonBlock height={64} />
  </Skeleton>
);
