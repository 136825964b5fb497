import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/controls/RoundButton';
import { Touchable } from '@/components/controls/Touchable';
import { TopBanner } from '@/components/feedback/TopBanner';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { Numeral } from '@/components/text/Numeral';
import type { NewRecord } from '@/domain/journal/newRecord';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTimeout } from '@/hooks/useTimeout';
import { joinPhrases } from '@/i18n/formatText';
import { createJournalAction } from '@/navigation/routes';
import { selectNewRecord, selectPersonalBest } from '@/store/catches/catchSelectors';
import { newRecordChanged } from '@/store/catches/personalBestsSlice';
import { selectSettings } from '@/store/journal/journalSelectors';
import { colors, radii, spacing } from '@/theme';

import { describeImprovement } from './improvementText';

const BANNER_DURATION_MS = 8000;

function RecordBanner({ newRecord }: { newRecord: NewRecord }): ReactElement {
  const { t } = useTranslation();
  const { speciesKey, tripId, isFirstOfSpecies } = newRecord;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const variant = useLayoutClass().isCompact ? 'numeral' : 'heading';
  const settings = useAppSelector(selectSettings);
  const species = useAppSelector((state) => selectPersonalBest(state, speciesKey))?.name;
  const subtitle = isFirstOfSpecies ? t('bests.firstOfSpecies', { species }) : species;
  const improvements = newRecord.improvements.map((improvement) =>
    describeImprovement(improvement, settings),
  );
  const spokenText = joinPhrases([
    t('bests.newRecord'),
    subtitle,
    ...improvements.map((item) => item.spokenText),
  ]);

  function dismissBanner(): void {
    dispatch(newRecordChanged(null));
  }

  function openSpecies(): void {
    dismissBanner();
    navigation.dispatch(
      createJournalAction(
        { name: 'TripDetail', params: { tripId } },
        { name: 'Species', params: { speciesKey } },
      ),
    );
  }

  useAnnouncement(spokenText);
  useTimeout(dismissBanner, BANNER_DURATION_MS, newRecord);
  useEffect(() => haptics.playSuccess(), [haptics, newRecord]);

  return (
    <TopBanner borderColor={colors.trophy}>
      <LinearGradient
        colors={[colors.trophySurface, colors.surfaceInset]}
        start={[0, 0]}
        end={[1, 1]}
      >
        <Touchable aria-label={spokenText} style={styles.content} onPress={openSpecies}>
          <View style={styles.medal}>
            <Glyph name="trophy" size={26} color={colors.onPrimary} />
          </View>
          <Column gap="xxs" isFlexible>
            <AppText variant={variant} color={colors.trophy} style={styles.title}>
              {t('bests.newRecord')}
            </AppText>
            <AppText>{subtitle}</AppText>
            <Row canWrap gap="lg" style={styles.improvements}>
              {improvements.map(({ parts, gainText, spokenText: key }) => (
                <Row key={key} gap="xs" style={styles.improvement}>
                  <Numeral variant={variant} parts={parts} />
                  <AppText variant="detailStrong" color={colors.live}>
                    {gainText}
                  </AppText>
                </Row>
              ))}
            </Row>
          </Column>
        </Touchable>
        <RoundButton
          tone="text"
          icon="close"
          iconColor={colors.foregroundSecondary}
          label={t('actions.dismiss')}
          style={styles.closeButton}
          onPress={dismissBanner}
        />
      </LinearGradient>
    </TopBanner>
  );
}

export function RecordBannerHost(): ReactElement | null {
  const newRecord = useAppSelector(selectNewRecord);
  return newRecord && <RecordBanner key={newRecord.catchId} newRecord={newRecord} />;
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: 14 },
  medal: { padding: 9, borderRadius: radii.round, backgroundColor: colors.trophy },
  title: { marginRight: spacing.lg },
  improvements: { rowGap: 0, marginTop: spacing.xs },
  improvement: { alignItems: 'baseline' },
  closeButton: { position: 'absolute', top: 0, right: 0 },
});
