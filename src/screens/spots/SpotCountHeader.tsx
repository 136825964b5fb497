import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { spacing } from '@/theme';

export function SpotCountHeader({ spotCount }: { spotCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isSpread canWrap style={styles.header}>
      <AppText variant="heading" role="heading">
        {spotCount === 0 ? t('spots.empty.title') : t('counts.spots', { count: spotCount })}
      </AppText>
      <PillButton
        isSmall
        tone="text"
        icon="plus"
        label={t('spots.add')}
        onPress={() => navigation.navigate('SpotEditor', {})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
});
