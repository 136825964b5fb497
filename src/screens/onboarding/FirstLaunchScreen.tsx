import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { Column } from '@/components/layout/Column';
import { Page } from '@/components/layout/Page';
import { PositionFailureNotice } from '@/components/location/PositionFailureNotice';
import { AppText } from '@/components/text/AppText';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCommand } from '@/hooks/useCommand';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsReadingPosition, selectPositionFailure } from '@/store/location/locationSelectors';
import { chooseCurrentPosition } from '@/store/location/locationThunks';
import { spacing } from '@/theme';

import { NightScene } from './NightScene';

export function FirstLaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const pickBackup = useBackupPicker();
  const paddingBottom = useBottomInset();
  const isReadingPosition = useAppSelector(selectIsReadingPosition);
  const failure = useAppSelector(selectPositionFailure);

  return (
    <Page isEdgeToEdge>
      <ScrollView bounces={false} contentContainerStyle={[styles.page, { paddingBottom }]}>
        <NightScene />
        <Column style={styles.content}>
          <AppText
            variant="hero"
            role="heading"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.name}
          >
            {t('appName')}
          </AppText>
          {failure ? (
            <PositionFailureNotice failure={failure} advice={t('location.advice.firstLaunch')} />
          ) : (
            <AppText isCentered style={styles.tagline}>
              {t('firstLaunch.tagline')}
            </AppText>
          )}
          <PillButton
            tone={failure ? 'outlined' : 'filled'}
            icon="crosshairs-gps"
            label={isReadingPosition ? t('location.locating') : t('firstLaunch.useLocation')}
            isBusy={isReadingPosition}
            onPress={() => runCommand(chooseCurrentPosition())}
          />
          <PillButton
            tone={failure ? 'filled' : 'outlined'}
            label={t('firstLaunch.choosePlace')}
            onPress={() => navigation.navigate('LocationPicker')}
          />
          <AppText variant="detail" isCentered>
            {t('firstLaunch.purpose')}
          </AppText>
          <PillButton
            isSmall
            tone="text"
            label={t('firstLaunch.importBackup')}
            onPress={pickBackup}
          />
        </Column>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: 0,
  },
  name: { fontSize: 44, lineHeight: 52 },
  tagline: { fontSize: 16, marginTop: -spacing.xs, marginBottom: spacing.lg },
});
