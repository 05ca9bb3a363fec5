import type { ReactElement } from 'react';

import { RADII } from '../../shared/tokens/layout';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';

export const ProgressSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonBlock height={117} radius={RADII.card} />
    <EqualColumns>
      <SkeletonBlock height={90} radius={RADII.card} />
      <SkeletonBlock height={90} radius={RADII.card} />
    </EqualColumns>
    <SkeletonBlock height={76} radius={RADII.card} />
    <SkeletonBlock height={336} radius={RADII.card} />
  </Skeleton>
);
