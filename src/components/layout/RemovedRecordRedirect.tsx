import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { Page } from './Page';

/** Rendered in place of a screen whose record no longer exists. It goes back once focused. */
export function RemovedRecordRedirect(): ReactElement {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <Page />;
}
