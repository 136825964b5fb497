import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';

import { colors, type GlyphName } from '@/theme';

import { SheetFrame, useSheetContentStyle } from './Sheet';
import { Column } from '../layout/Column';
import { Divider } from '../layout/Divider';
import { ListRow } from '../layout/ListRow';
import { Glyph } from '../text/Glyph';
import { Heading } from '../text/Heading';

export interface SheetOption {
  key: string;
  title: string;
  detail?: string;
  icon: GlyphName;
  /** Left undefined for an option that is an action, not a choice. */
  isSelected?: boolean;
  onSelect: () => void;
}

interface OptionSheetProps {
  title: string;
  options: SheetOption[];
  /** Drawn between the title and the options. */
  notice?: ReactNode;
  onClose: () => void;
}

export function OptionSheet({ title, options, notice, onClose }: OptionSheetProps): ReactElement {
  const contentStyle = useSheetContentStyle();

  function renderOption({ item: option }: { item: SheetOption }): ReactElement {
    const isChoice = option.isSelected !== undefined;
    const checkMark = option.isSelected ? (
      <Glyph name="check-circle" color={colors.primary} />
    ) : null;
    return (
      <ListRow
        role={isChoice ? 'radio' : 'button'}
        aria-checked={option.isSelected}
        icon={option.icon}
        title={option.title}
        detail={option.detail}
        trailing={isChoice ? checkMark : undefined}
        onPress={() => {
          onClose();
          option.onSelect();
        }}
      />
    );
  }

  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetFlatList
        data={options}
        renderItem={renderOption}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Column>
            <Heading>{title}</Heading>
            {notice}
          </Column>
        }
        contentContainerStyle={contentStyle}
      />
    </SheetFrame>
  );
}
