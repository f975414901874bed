import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorMessage } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_PEOPLE_COUNT } from '@/domain/zakat/fitr';
import type { NumberFieldState } from '@/hooks/calculators/useNumberField';
import { playHaptic } from '@/platform/haptics';
import { TEXT_VARIANTS } from '@/theme/typography';

export function PeopleStepper({ field }: { field: NumberFieldState }): ReactNode {
  const { t } = useTranslation();
  const peopleCount = field.error === undefined ? Number(field.value) : 0;

  function addPeople(delta: number): void {
    playHaptic('selection');
    field.setText(String(peopleCount + delta));
  }

  return (
    <Card style={styles.card}>
      <Text variant="overline" color="secondary" align="center">
        {t('calculators.fields.peopleCount')}
      </Text>
      <Row>
        <IconButton
          variant="field"
          icon="remove"
          label={t('calculators.removePerson')}
          disabled={peopleCount <= 1}
          onPress={() => addPeople(-1)}
        />
        <Row style={styles.inputFrame}>
          <TextInput
            aria-label={t('calculators.fields.peopleCount')}
            inputMode="numeric"
            selectTextOnFocus
            allowFontScaling={false}
            value={field.text}
            onChangeText={field.setText}
            style={styles.input}
          />
        </Row>
        <IconButton
          variant="field"
          icon="add"
          label={t('calculators.addPerson')}
          disabled={peopleCount >= MAX_PEOPLE_COUNT}
          onPress={() => addPeople(1)}
        />
      </Row>
      {field.error === undefined ? (
        <Row gap={0} justify="center" wraps style={styles.people}>
          {Array.from({ length: peopleCount }, (_, index) => (
            <Icon key={index} name="person" color="accent" size={28} />
          ))}
        </Row>
      ) : (
        <ErrorMessage text={field.error} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  inputFrame: { width: 96 },
  input: {
    fontFamily: TEXT_VARIANTS.hero.fontFamily,
    fontSize: TEXT_VARIANTS.hero.fontSize,
    textAlign: 'center',
  },
  people: { alignSelf: 'stretch' },
});
