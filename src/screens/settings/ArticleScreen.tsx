import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { Panel } from '@/components/layout/Panel';
import { Row } from '@/components/layout/Row';
import { TitleBar } from '@/components/layout/TitleBar';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { Heading } from '@/components/text/Heading';
import type { ScreenProps } from '@/navigation/routes';
import { colors, MAX_FORM_WIDTH, periodColors } from '@/theme';

const SECTIONS_BY_TOPIC = {
  forecast: [
    { key: 'major', icon: 'moon-full', color: periodColors.major },
    { key: 'minor', icon: 'moon-waning-crescent', color: periodColors.minor },
    { key: 'score', icon: 'speedometer', color: colors.live },
    { key: 'windows', icon: 'fish', color: colors.primary },
    { key: 'guide', icon: 'weather-partly-cloudy', color: colors.sun },
  ],
  privacy: [
    { key: 'journal', icon: 'shield-check-outline', color: colors.live },
    { key: 'position', icon: 'crosshairs-gps', color: colors.primary },
    { key: 'photos', icon: 'camera-outline', color: colors.primary },
    { key: 'maps', icon: 'map-outline', color: colors.primary },
    { key: 'systemBackup', icon: 'cloud-outline', color: colors.primary },
    { key: 'backupFile', icon: 'file-outline', color: colors.primary },
  ],
  credits: [
    { key: 'astronomy', icon: 'weather-sunset', color: colors.sun },
    { key: 'mapData', icon: 'map-outline', color: colors.primary },
    { key: 'design', icon: 'format-font', color: periodColors.minor },
    { key: 'software', icon: 'code-tags', color: colors.live },
  ],
} as const;

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation();
  const { topic } = route.params;
  return (
    <Page>
      <TitleBar title={t(`articles.${topic}.title`)} />
      <PageScroller maxWidth={MAX_FORM_WIDTH}>
        <Heading>{t(`articles.${topic}.lead`)}</Heading>
        {SECTIONS_BY_TOPIC[topic].map(({ key, icon, color }) => (
          <Panel key={key}>
            <Row>
              <Glyph name={icon} color={color} />
              <AppText variant="rowTitle" role="heading">
                {t(`articles.sections.${key}.title`)}
              </AppText>
            </Row>
            <AppText color={colors.foregroundSecondary}>
              {t(`articles.sections.${key}.text`)}
            </AppText>
          </Panel>
        ))}
      </PageScroller>
    </Page>
  );
}
