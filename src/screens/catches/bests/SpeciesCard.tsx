import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { FishTile } from '@/components/journal/FishTile';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { ListRow } from '@/components/layout/ListRow';
import { panelStyles } from '@/components/layout/Panel';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { Numeral } from '@/components/text/Numeral';
import {
  type PersonalBest,
  RECORD_MEASURES,
  type RecordMeasure,
} from '@/domain/journal/personalBests';
import { useCatchContext } from '@/hooks/useCatchContext';
import { useAppSelector } from '@/hooks/useStore';
import { getOptionalMeasurementParts } from '@/i18n/formatMeasurement';
import { joinParts, joinPhrases } from '@/i18n/formatText';
import { selectSpeciesPhoto } from '@/store/catches/catchSelectors';
import { selectSettings } from '@/store/journal/journalSelectors';
import { colors, measureIcons, radii, spacing } from '@/theme';

function RecordTile({
  personalBest,
  measure,
}: {
  personalBest: PersonalBest;
  measure: RecordMeasure;
}): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const catchRecord = personalBest.recordCatches[measure];
  const context = useCatchContext(catchRecord);
  if (context === null) {
    return (
      <View style={styles.tile}>
        <Glyph name={measureIcons[measure]} color={colors.foregroundTertiary} />
        <AppText variant="detail">{t(`bests.unmeasured.${measure}`)}</AppText>
      </View>
    );
  }

  const parts = getOptionalMeasurementParts(measure, catchRecord?.[measure], settings);
  return (
    <Touchable
      aria-label={joinPhrases([
        t(`bests.measures.${measure}`),
        personalBest.name,
        joinParts(parts),
        context.dateText,
      ])}
      style={styles.tile}
      onPress={context.openCatch}
    >
      <Glyph name={measureIcons[measure]} color={colors.trophy} />
      <View style={styles.tileText}>
        <Numeral parts={parts} />
        <AppText variant="detail">{context.dateText}</AppText>
      </View>
    </Touchable>
  );
}

export function SpeciesCard({ personalBest }: { personalBest: PersonalBest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { speciesKey, name, catchCount } = personalBest;
  const photo = useAppSelector((state) => selectSpeciesPhoto(state, speciesKey));
  return (
    <View style={[panelStyles.surface, styles.card]}>
      <ListRow
        leading={<FishTile photo={photo} />}
        title={name}
        detail={t('bests.catchCount', { count: catchCount })}
        onPress={() => navigation.navigate('Species', { speciesKey })}
      />
      <EqualColumns minColumnWidth={140}>
        {RECORD_MEASURES.map((measure) => (
          <RecordTile key={measure} personalBest={personalBest} measure={measure} />
        ))}
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.xxs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 62,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  tileText: { flex: 1 },
});
