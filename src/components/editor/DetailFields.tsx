import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/TextField';
import {
  countCharacters,
  findTextError,
  MAX_DESCRIPTION_LENGTH,
  MAX_RECIPIENT_LENGTH,
} from '@/domain/record';
import { suggestRecipients } from '@/domain/suggestions';
import { useRecentRecords } from '@/hooks/queries/records';
import type { RecordForm } from '@/hooks/useRecordEditor';

export function DetailFields({
  form: { control },
  maximumDate,
}: {
  form: RecordForm;
  maximumDate: string;
}): ReactNode {
  const { t } = useTranslation();
  const { field: date } = useController({ control, name: 'date' });
  const { field: recipient } = useController({ control, name: 'recipient' });
  const { field: description } = useController({ control, name: 'description' });
  const suggestedRecipients = suggestRecipients(useRecentRecords(), recipient.value);

  function getErrorMessage(text: string, maxLength: number): string | undefined {
    const error = findTextError(text, maxLength);
    return error ? t(`editor.textErrors.${error}`, { maxLength }) : undefined;
  }

  return (
    <>
      <DateField
        label={t('common.date')}
        error={date.value > maximumDate ? t('editor.futureDate') : undefined}
        value={date.value}
        maximumDate={maximumDate}
        onChange={date.onChange}
      />
      <Column gap={4}>
        <TextField
          label={t('editor.recipient')}
          error={getErrorMessage(recipient.value, MAX_RECIPIENT_LENGTH)}
          value={recipient.value}
          onChangeText={recipient.onChange}
        />
        {suggestedRecipients.length > 0 && (
          <ChipScroller>
            {suggestedRecipients.map((name) => (
              <Chip key={name} icon="history" label={name} onPress={() => recipient.onChange(name)} />
            ))}
          </ChipScroller>
        )}
      </Column>
      <TextField
        multiline
        label={t('editor.description')}
        counter={`${countCharacters(description.value)} / ${MAX_DESCRIPTION_LENGTH}`}
        error={getErrorMessage(description.value, MAX_DESCRIPTION_LENGTH)}
        value={description.value}
        onChangeText={description.onChange}
      />
    </>
  );
}
