import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { SpotSheet } from '@/components/location/SpotSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Dialog } from '@/components/overlays/Dialog';
import type { Spot } from '@/domain/journal/records';
import { useCommand } from '@/hooks/useCommand';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntriesAtSpot } from '@/store/journal/journalSelectors';
import { deleteSpot } from '@/store/spots/spotThunks';

/** Confirms a deletion. While trips use the spot, the user first has to choose where they go. */
export function SpotDeletion({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const sheet = useDisclosure();
  const tripCount = useAppSelector((state) => selectEntriesAtSpot(state, spot.id).length);
  const [reassignment, setReassignment] = useState<{ target: Spot | null } | null>(null);
  const trips = t('counts.trips', { count: tripCount });

  if (sheet.isOpen) {
    return (
      <SpotSheet
        title={t('spots.deletion.chooseTarget', { trips })}
        leadingOptions={[
          {
            key: 'none',
            icon: 'map-marker-off-outline',
            title: t('spots.none'),
            isSelected: false,
            onSelect: () => setReassignment({ target: null }),
          },
        ]}
        selectedSpotId={null}
        excludedSpotId={spot.id}
        onSelect={(target) => setReassignment({ target })}
        onClose={sheet.close}
      />
    );
  }

  if (tripCount > 0 && reassignment === null) {
    return (
      <Dialog
        title={t('spots.deletion.blockedTitle', { count: tripCount })}
        message={t('spots.deletion.blockedMessage', { name: spot.name })}
        onClose={onClose}
      >
        <PillButton label={t('spots.deletion.reassign')} onPress={sheet.open} />
        <PillButton tone="outlined" label={t('actions.cancel')} onPress={onClose} />
      </Dialog>
    );
  }

  const target = reassignment?.target;
  const reassignmentText = target
    ? t('spots.deletion.moveTo', { trips, name: target.name })
    : t('spots.deletion.moveToNone', { trips });
  return (
    <ConfirmDialog
      title={t('spots.deletion.title', { name: spot.name })}
      message={reassignment ? reassignmentText : t('editor.cannotUndo')}
      confirmLabel={reassignment ? t('spots.deletion.reassignAndDelete') : t('actions.delete')}
      onConfirm={() => runCommand(deleteSpot(spot.id, target?.id ?? null))}
      onClose={onClose}
    />
  );
}
