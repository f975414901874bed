import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { useInputFrameStyles } from './Field';
import { Icon } from './Icon';
import { TextInput } from './TextInput';

const DEBOUNCE_MS = 200;

/** Keeps the search pattern within SQLite's limit. */
const MAX_QUERY_LENGTH = 200;

type SearchFieldProps = { label: string; autoFocus?: boolean; onSearch: (query: string) => void };

/** Reports the trimmed text once typing pauses, so that a keystroke renders no list. */
export function SearchField({ label, autoFocus, onSearch }: SearchFieldProps): ReactNode {
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  function scheduleSearch(text: string): void {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
  }

  return (
    <View style={[useInputFrameStyles().frame, useStyles().frame]}>
      <Icon name="search" color="secondary" size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={scheduleSearch}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.cardBackground },
}));
