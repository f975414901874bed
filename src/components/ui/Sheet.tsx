import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { closeSheet } from '@/state/sheetStore';
import { GUTTER, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { MAX_HEADER_FONT_SCALE } from '@/theme/typography';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollLayout, type ScrollLayoutProps } from './ScrollLayout';
import { Text } from './Text';

type SheetProps = ScrollLayoutProps & {
  title: string;
  actions?: ReactNode;
  /** A sheet with a text field needs the full height, so that it can scroll above the keyboard. */
  isFullHeight?: boolean;
  onClose?: () => void;
};

/** The frame of a bottom sheet. Show one with openSheet. */
export function Sheet({
  title,
  actions,
  isFullHeight,
  onClose = closeSheet,
  ...layoutProps
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Overlay
      label={title}
      position="flex-end"
      panelStyle={[styles.sheet, isFullHeight && styles.growing]}
      onDismiss={onClose}
    >
      <GestureDetector gesture={swipeDown}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Row gap={0}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.growing}
            >
              {title}
            </Text>
            {actions}
            <IconButton
              variant="plain"
              color="secondary"
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
        </View>
      </GestureDetector>
      <ScrollLayout {...layoutProps} />
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheetBackground,
  },
  growing: { flexGrow: 1 },
  header: { gap: 4, paddingLeft: GUTTER, paddingRight: 6, paddingTop: 12, paddingBottom: 4 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.progressTrack,
  },
}));
