import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoIntake } from '@/hooks/usePhotoIntake';
import type { PhotoSource } from '@/services/photos';
import { colors } from '@/theme';

import { Notice } from '../feedback/Notice';
import { OpenSettingsButton } from '../feedback/OpenSettingsButton';
import { ProgressMeter } from '../feedback/ProgressMeter';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

export function PhotoDeniedNotice({ source }: { source: PhotoSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice icon="camera-off-outline" message={t(`photos.denied.${source}`)}>
      <OpenSettingsButton />
    </Notice>
  );
}

export function PhotoIntakeStatus({
  intake: { progress, problem },
}: {
  intake: PhotoIntake;
}): ReactElement | null {
  const { t } = useTranslation();
  if (progress) {
    const { completedCount, totalCount } = progress;
    const label = t('photos.progress', { number: completedCount + 1, totalCount });
    return (
      <Column gap="sm">
        <AppText variant="detail">{label}</AppText>
        <ProgressMeter label={label} fraction={completedCount / totalCount} />
      </Column>
    );
  }
  if (problem?.kind === 'denied') {
    return <PhotoDeniedNotice source={problem.source} />;
  }
  return (
    problem && (
      <Notice color={colors.error} message={t('photos.failed', { count: problem.count })} />
    )
  );
}
