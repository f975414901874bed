import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { useBottomMargin } from '@/hooks/useLayout';
import { GAP, GUTTER, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** Leaves room below the focused field for its hint or error. */
const FIELD_CLEARANCE = 56;

export type ScrollLayoutProps = {
  children: ReactNode;
  footer?: ReactNode;
  /** Draws the footer as a raised panel. */
  hasFooterPanel?: boolean;
  isCentered?: boolean;
};

/** Scrolling content and a footer. The footer and the focused field stay above the keyboard. */
export function ScrollLayout({ children, footer, hasFooterPanel, isCentered }: ScrollLayoutProps): ReactNode {
  const styles = useStyles();
  const bottomMargin = useBottomMargin();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = { paddingBottom: bottomMargin + 6 };

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomMargin + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // Lets a hardware keyboard scroll content that has no control.
        tabIndex={0}
        contentContainerStyle={[styles.content, isCentered && styles.centered, !footer && bottomPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomMargin }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isKeyboardVisible && styles.opaque,
              hasFooterPanel && styles.panel,
              bottomPadding,
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  centered: { justifyContent: 'center' },
  footer: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
  opaque: { backgroundColor: colors.sheetBackground },
  panel: {
    paddingHorizontal: 20,
    paddingTop: GUTTER,
    borderTopLeftRadius: RADII.sheet - 4,
    borderTopRightRadius: RADII.sheet - 4,
    backgroundColor: colors.sheetBackground,
    boxShadow: `0 0 0 1px ${colors.divider}, 0 -8px 24px ${colors.shadow}`,
  },
}));
