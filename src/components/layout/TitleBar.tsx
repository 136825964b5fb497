import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Row } from './Row';
import { RoundButton } from '../controls/RoundButton';
import { AppText } from '../text/AppText';

interface TitleBarProps {
  title: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  action?: ReactNode;
}

export function TitleBar({ title, isModal = false, action }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isSpread style={styles.bar}>
      <RoundButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? t('actions.close') : t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText variant="action" role="heading" isCentered>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE },
});
