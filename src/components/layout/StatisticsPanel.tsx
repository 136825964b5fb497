import sumBy from 'lodash/sumBy';
import type { ComponentProps, ReactElement } from 'react';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { joinParts } from '@/i18n/formatText';

import { Panel } from './Panel';
import { Row } from './Row';
import { Statistic } from '../text/Statistic';

const MAX_LARGE_CHARACTER_COUNT = 20;
const MAX_LARGE_STATISTIC_COUNT = 3;

/** A row of headline numbers, set smaller when they would not fit on one line. */
export function StatisticsPanel({
  statistics,
}: {
  statistics: ComponentProps<typeof Statistic>[];
}): ReactElement {
  const { isCompact } = useLayoutClass();
  const characterCount = sumBy(
    statistics,
    ({ value }) => (typeof value === 'string' ? value : joinParts(value)).length,
  );
  const isDense =
    isCompact ||
    characterCount > MAX_LARGE_CHARACTER_COUNT ||
    statistics.length > MAX_LARGE_STATISTIC_COUNT;
  return (
    <Panel>
      <Row isSpread canWrap isTopAligned>
        {statistics.map((statistic) => (
          <Statistic key={statistic.label} variant={isDense ? 'heading' : 'title'} {...statistic} />
        ))}
      </Row>
    </Panel>
  );
}
