import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { MAX_FORM_WIDTH, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { InvalidFieldsContext, useErrorScrolling } from './errorScrolling';
import { ActionBar } from '../layout/ActionBar';
import { Page } from '../layout/Page';
import { TitleBar } from '../layout/TitleBar';

// Leaves room below the focused field for its suggestions or its error.
const FOCUSED_FIELD_CLEARANCE = MIN_TOUCH_SIZE + spacing.xxl;

interface FormLayoutProps extends PropsWithChildren {
  title: string;
  footer: ReactNode;
}

/** A modal form whose footer and focused field both stay above the keyboard. */
export function FormLayout({ title, footer, children }: FormLayoutProps): ReactElement {
  const { submitCount } = useFormState();
  const { invalidFields, scrollerRef, contentRef } = useErrorScrolling(submitCount);
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  const bottomInset = useBottomInset();
  // Above a landscape keyboard there is room for the field alone.
  const { isShort } = useLayoutClass();

  return (
    <Page>
      <View style={styles.column}>
        <TitleBar isModal title={title} />
      </View>
      <KeyboardAwareScrollView
        ref={scrollerRef}
        bottomOffset={isShort ? spacing.lg : (footerSize?.height ?? 0) + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={[styles.column, styles.fields]}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView enabled={!isShort} offset={{ opened: bottomInset }}>
        <ActionBar onLayout={handleFooterLayout}>{footer}</ActionBar>
      </KeyboardStickyView>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
