import type { ReactElement } from 'react';

import { useLayoutClass } from '@/hooks/useLayoutClass';

import { AppText } from './AppText';

const MAX_LARGE_TITLE_LENGTH = 24;

/** The name at the top of a detail screen, set smaller when it is long. */
export function RecordTitle({ children }: { children: string }): ReactElement {
  const isLong = useLayoutClass().hasLargeText || children.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <AppText variant={isLong ? 'heading' : 'title'} role="heading">
      {children}
    </AppText>
  );
}
