import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { BareInput } from './BareInput';
import { RoundButton } from './RoundButton';
import { Glyph } from '../text/Glyph';

interface SearchBoxProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchBox({ placeholder, query, onChange }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Glyph name="magnify" color={colors.foregroundTertiary} />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {query !== '' && (
        <RoundButton
          tone="text"
          icon="close-circle"
          iconColor={colors.foregroundSecondary}
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingLeft: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceInset,
  },
  focused: { borderColor: colors.primary },
});
