import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

/** The last part of a line of captions; it renders nothing for zero photos. */
export function PhotoCount({
  count,
  color,
}: {
  count: number;
  color: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <>
      <AppText variant="caption" color={color}>
        ·
      </AppText>
      <Icon name="image" size={12} color={color} />
      <AppText variant="caption" color={color}>
        {count}
      </AppText>
    </>
  );
}
