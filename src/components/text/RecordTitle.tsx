import type { ReactElement } from 'react';

import { AppText } from './AppText';

const MAX_LARGE_TITLE_LENGTH = 24;

/** The name at the top of a detail screen, set smaller when it is long. */
export function RecordTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      variant={children.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      role="heading"
    >
      {children}
    </AppText>
  );
}
