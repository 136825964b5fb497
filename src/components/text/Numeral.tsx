import { Fragment, type ReactElement } from 'react';

import type { ValuePart } from '@/i18n/formatText';

import { AppText, type AppTextProps } from './AppText';

interface NumeralProps extends Omit<AppTextProps, 'children'> {
  parts: ValuePart[];
  unitColor?: string;
}

// A nested line height would replace the numeral's on Android and clip its digits.
const INHERITED_LINE_HEIGHT = { lineHeight: undefined };

/** Heavy digits with small units. */
export function Numeral({
  parts,
  unitColor,
  variant = 'heading',
  ...textProps
}: NumeralProps): ReactElement {
  return (
    <AppText variant={variant} {...textProps}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 && ' '}
          {value}
          {unit !== '' && (
            <AppText
              variant="detailStrong"
              color={unitColor}
              style={[INHERITED_LINE_HEIGHT, { letterSpacing: 0 }]}
            >
              {` ${unit}`}
            </AppText>
          )}
        </Fragment>
      ))}
    </AppText>
  );
}
