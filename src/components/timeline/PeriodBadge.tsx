import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodKind } from '@/domain/forecast/types';
import { periodColors } from '@/theme';

import { Badge } from '../text/Badge';

export function PeriodBadge({ kind }: { kind: PeriodKind }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`periods.kinds.${kind}`)} color={periodColors[kind]} />;
}
