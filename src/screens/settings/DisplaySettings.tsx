import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  SegmentedControl,
  type SegmentedControlProps,
} from '@/components/controls/SegmentedControl';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { SpotSheet } from '@/components/location/SpotSheet';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { CLOCK_FORMATS } from '@/domain/journal/choices';
import { UNIT_SYSTEMS, WEIGHT_FORMATS } from '@/domain/units/units';
import { useCommand } from '@/hooks/useCommand';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings, selectSpot } from '@/store/journal/journalSelectors';
import { saveSettings } from '@/store/journal/journalThunks';
import { saveDefaultLocation } from '@/store/location/locationThunks';
import { colors, type GlyphName, spacing } from '@/theme';

import { SettingsGroup } from './SettingsGroup';

function SegmentedRow<Value extends string>({
  icon,
  ...controlProps
}: SegmentedControlProps<Value> & { icon: GlyphName }): ReactElement {
  return (
    <Row isSpread canWrap gap="xs" style={styles.row}>
      <Row gap="md">
        <Glyph name={icon} color={colors.primary} />
        <AppText variant="rowTitle">{controlProps.label}</AppText>
      </Row>
      <SegmentedControl {...controlProps} />
    </Row>
  );
}

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const sheet = useDisclosure();
  const settings = useAppSelector(selectSettings);
  const defaultSpot = useAppSelector((state) => selectSpot(state, settings.defaultSpotId));

  return (
    <>
      <SettingsGroup title={t('settings.display')}>
        <SegmentedRow
          icon="ruler"
          label={t('settings.units')}
          options={UNIT_SYSTEMS}
          value={settings.units}
          getOptionLabel={(units) => t(`settings.options.${units}`)}
          onChange={(units) => runCommand(saveSettings({ units }))}
        />
        {settings.units === 'imperial' && (
          <SegmentedRow
            icon="scale"
            label={t('settings.weightFormat')}
            options={WEIGHT_FORMATS}
            value={settings.weightFormat}
            getOptionLabel={(weightFormat) => t(`settings.options.${weightFormat}`)}
            onChange={(weightFormat) => runCommand(saveSettings({ weightFormat }))}
          />
        )}
        <SegmentedRow
          icon="clock-outline"
          label={t('settings.clock')}
          options={CLOCK_FORMATS}
          value={settings.clock}
          getOptionLabel={(clock) => t(`settings.options.${clock}`)}
          onChange={(clock) => runCommand(saveSettings({ clock }))}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('settings.defaultLocation')}
          detail={defaultSpot?.name ?? t('location.current')}
          onPress={sheet.open}
        />
      </SettingsGroup>
      {sheet.isOpen && (
        <SpotSheet
          title={t('settings.defaultLocation')}
          leadingOptions={[
            {
              key: 'current',
              icon: 'crosshairs-gps',
              title: t('location.current'),
              isSelected: defaultSpot === null,
              onSelect: () => runCommand(saveDefaultLocation(null)),
            },
          ]}
          selectedSpotId={settings.defaultSpotId}
          onSelect={(spot) => runCommand(saveDefaultLocation(spot.id))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
