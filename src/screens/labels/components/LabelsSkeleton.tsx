import type { ReactElement } from 'react';

import { Skeleton, SkeletonRows } from '../../../components';
import { useTheme } from '../../../theme';

export function LabelsSkeleton(): ReactElement {
  const { sizes } = useTheme();
  return (
    <>
      <SkeletonRows rowCount={1} />
      <Skeleton height={sizes.control} radius="control" />
      <Skeleton height={sizes.control * 4} radius="card" />
      <Skeleton height={sizes.control * 3} radius="card" />
    </>
  );
}
