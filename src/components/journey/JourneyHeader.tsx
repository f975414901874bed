import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { HeaderBar } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { formatHijriDate, toHijriDate } from '@/domain/hijri';
import { useFormat } from '@/hooks/useFormat';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useCurrentDate } from '@/state/currentDateStore';
import { useSettingsStore } from '@/state/settingsStore';
import { MAX_HEADER_FONT_SCALE } from '@/theme/typography';

export function JourneyHeader(): ReactNode {
  const { t } = useTranslation();
  const { language, amountsHidden } = useFormat();
  const updatePreferences = useUpdatePreferences();
  const dayOffset = useSettingsStore((settings) => settings.hijriDayOffset);
  const hijriDate = toHijriDate(useCurrentDate(), dayOffset);

  return (
    <HeaderBar>
      <Logo size={40} />
      <Column flex={1} gap={0}>
        <Text variant="overline" color="secondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('journey.greeting')}
        </Text>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {formatHijriDate(hijriDate, language)}
        </Text>
      </Column>
      <IconButton
        icon={amountsHidden ? 'visibility-off' : 'visibility'}
        label={amountsHidden ? t('journey.showAmounts') : t('journey.hideAmounts')}
        onPress={() => updatePreferences({ amountsHidden: !amountsHidden })}
      />
    </HeaderBar>
  );
}
