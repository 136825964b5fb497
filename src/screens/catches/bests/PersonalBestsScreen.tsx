import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { ChipScroller } from '@/components/controls/ChipScroller';
import { PillButton } from '@/components/controls/PillButton';
import { StatusView } from '@/components/feedback/StatusView';
import { Column } from '@/components/layout/Column';
import { listStyles } from '@/components/layout/listStyles';
import { Page } from '@/components/layout/Page';
import { RecyclingList } from '@/components/layout/RecyclingList';
import { TitleBar } from '@/components/layout/TitleBar';
import {
  findLatestRecordCatch,
  PERSONAL_BEST_ORDERS,
  type PersonalBestOrder,
  sortPersonalBests,
} from '@/domain/journal/personalBestOrder';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectPersonalBests } from '@/store/catches/catchSelectors';
import { colors, spacing } from '@/theme';

import { LatestRecordCard } from './LatestRecordCard';
import { SpeciesCard } from './SpeciesCard';

export function PersonalBestsScreen({ navigation }: ScreenProps<'PersonalBests'>): ReactElement {
  const { t } = useTranslation();
  const personalBests = useAppSelector(selectPersonalBests);
  const [order, setOrder] = useState<PersonalBestOrder>('recent');
  const header = (
    <Column style={styles.header}>
      <LatestRecordCard catchRecord={findLatestRecordCatch(personalBests)} />
      <ChipScroller>
        {PERSONAL_BEST_ORDERS.map((option) => (
          <Chip
            key={option}
            label={t(`bests.orders.${option}`)}
            isSelected={option === order}
            onPress={() => setOrder(option)}
          />
        ))}
      </ChipScroller>
    </Column>
  );

  return (
    <Page>
      <TitleBar title={t('bests.title')} />
      {personalBests.length === 0 ? (
        <StatusView
          icon="trophy-outline"
          iconColor={colors.trophy}
          title={t('bests.empty.title')}
          message={t('bests.empty.message')}
        >
          <PillButton
            icon="fish"
            label={t('catches.log')}
            onPress={() => navigation.navigate('CatchEditor', {})}
          />
        </StatusView>
      ) : (
        <RecyclingList
          data={sortPersonalBests(personalBests, order)}
          keyExtractor={(personalBest) => personalBest.speciesKey}
          renderItem={({ item }) => (
            <View style={listStyles.item}>
              <SpeciesCard personalBest={item} />
            </View>
          )}
          ListHeaderComponent={header}
          contentContainerStyle={listStyles.content}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
