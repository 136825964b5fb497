import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listStyles } from '@/components/layout/listStyles';
import { Page } from '@/components/layout/Page';
import { TabTitle } from '@/components/layout/TabTitle';

import { SpotList, type SpotListProps } from './SpotList';

/** The list beside the map on a tablet. */
export function SpotListPane(props: SpotListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <View style={listStyles.section}>
        <TabTitle title={t('tabs.Spots')} />
      </View>
      <SpotList {...props} />
    </Page>
  );
}
