import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTabBarClearance } from '@/hooks/useLayout';
import { GAP, GUTTER } from '@/theme/metrics';
import { MAX_HEADER_FONT_SCALE } from '@/theme/typography';

import { Background } from './Background';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { ScrollLayout, type ScrollLayoutProps } from './ScrollLayout';
import { Text } from './Text';

type HeaderProps = { title: string; onBack?: () => void; actions?: ReactNode };

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.headerBar}>{children}</Row>;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Text
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}

export function Page({ title, onBack, actions, ...layoutProps }: HeaderProps & ScrollLayoutProps): ReactNode {
  return (
    <Background>
      <Header title={title} onBack={onBack} actions={actions} />
      <ScrollLayout {...layoutProps} />
    </Background>
  );
}

/** A screen that is pushed on top of the tabs. */
export function StackPage(props: Omit<HeaderProps, 'onBack'> & ScrollLayoutProps): ReactNode {
  return <Page {...props} onBack={useNavigation().goBack} />;
}

/** A tab's screen. Its content scrolls clear of the tab bar. */
export function TabPage({ header, children }: { header: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Background>
      {header}
      <ScrollView contentContainerStyle={[styles.tabContent, { paddingBottom: useTabBarClearance() + GAP }]}>
        {children}
      </ScrollView>
    </Background>
  );
}

const styles = StyleSheet.create({
  headerBar: { minHeight: 62, paddingHorizontal: GUTTER, paddingVertical: 8 },
  title: { flexGrow: 1 },
  tabContent: { gap: GAP, paddingHorizontal: GUTTER },
});
