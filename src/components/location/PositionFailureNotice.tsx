import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PositionFailure } from '@/store/location/readPosition';

import { Notice } from '../feedback/Notice';
import { OpenSettingsButton } from '../feedback/OpenSettingsButton';

interface PositionFailureNoticeProps extends PropsWithChildren {
  failure: PositionFailure;
  /** A second sentence that says what the user can do instead. */
  advice: string;
}

export function PositionFailureNotice({
  failure,
  advice,
  children,
}: PositionFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isDenied = failure === 'denied';
  return (
    <Notice
      icon="map-marker-off-outline"
      message={`${t(`location.failures.${failure}`)} ${advice}`}
    >
      {(children || isDenied) && (
        <>
          {children}
          {isDenied && <OpenSettingsButton />}
        </>
      )}
    </Notice>
  );
}
