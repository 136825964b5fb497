import { createContext, type RefObject, useContext, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

/** The views of the fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (isInvalid && field && invalidFields) {
      invalidFields.add(field);
      return () => void invalidFields.delete(field);
    }
  }, [isInvalid, invalidFields]);
  return fieldRef;
}

function measureTop(field: View, container: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(container, (_left, top) => resolve(top)));
}

interface ErrorScrolling {
  invalidFields: Set<View>;
  scrollerRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
}

/** Scrolls to the topmost invalid field each time `submitCount` changes. */
export function useErrorScrolling(submitCount: number): ErrorScrolling {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollerRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) =>
        scrollerRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.lg) }),
      );
    }
  }, [submitCount, invalidFields]);

  return { invalidFields, scrollerRef, contentRef };
}
