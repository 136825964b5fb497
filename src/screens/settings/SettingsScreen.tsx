import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/ListRow';
import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { TabTitle } from '@/components/layout/TabTitle';
import { TwoColumns } from '@/components/layout/TwoColumns';
import { AppText } from '@/components/text/AppText';
import { useServices } from '@/hooks/useServices';

import { BackupSettings } from './BackupSettings';
import { DisplaySettings } from './DisplaySettings';
import { SettingsGroup } from './SettingsGroup';

const ARTICLES = [
  { topic: 'forecast', icon: 'moon-waning-crescent' },
  { topic: 'privacy', icon: 'shield-check-outline' },
  { topic: 'credits', icon: 'heart-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useServices().lifecycle;
  return (
    <Page>
      <PageScroller>
        <TabTitle title={t('tabs.Settings')} />
        <TwoColumns
          first={
            <>
              <DisplaySettings />
              <BackupSettings />
            </>
          }
          second={
            <>
              <SettingsGroup title={t('settings.about')}>
                {ARTICLES.map(({ topic, icon }) => (
                  <ListRow
                    key={topic}
                    icon={icon}
                    title={t(`articles.${topic}.title`)}
                    detail={t(`articles.${topic}.summary`)}
                    onPress={() => navigation.navigate('Article', { topic })}
                  />
                ))}
              </SettingsGroup>
              <AppText variant="detail" isCentered>
                {t('settings.version', { version })}
              </AppText>
            </>
          }
        />
      </PageScroller>
    </Page>
  );
}
