import type { ReactElement } from 'react';

import { PillButton, type PillButtonProps } from './PillButton';

interface ChipProps extends Pick<PillButtonProps, 'label' | 'icon' | 'style' | 'onPress'> {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({ isSelected, role = 'radio', ...buttonProps }: ChipProps): ReactElement {
  return (
    <PillButton
      {...buttonProps}
      isSmall
      role={role}
      aria-checked={isSelected}
      tone={isSelected ? 'filled' : 'outlined'}
    />
  );
}
