import type { ReactElement, ReactNode } from 'react';

import { useLayoutClass } from '@/hooks/useLayoutClass';

import { Column } from './Column';
import { Row } from './Row';

/** Side by side on a tablet, and one above the other on a phone. */
export function TwoColumns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}): ReactElement {
  const { isTablet } = useLayoutClass();
  if (!isTablet) {
    return (
      <Column>
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row gap="lg" isTopAligned>
      <Column isFlexible>{first}</Column>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}
