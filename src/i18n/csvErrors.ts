import type { TFunction } from 'i18next';

import { MAX_CSV_MEGABYTES } from '@/documents/csvImport';
import type { CsvError } from '@/domain/csv/csvError';
import { MAX_AMOUNT } from '@/domain/money';
import { MAX_DESCRIPTION_LENGTH, MAX_RECIPIENT_LENGTH } from '@/domain/record';

const MAX_QUOTED_LENGTH = 60;

export function getCsvErrorMessage(t: TFunction, { line, cause, value }: CsvError): string {
  return t(`csvErrors.${cause}`, {
    line,
    value: value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
    maxAmount: MAX_AMOUNT,
    maxMegabytes: MAX_CSV_MEGABYTES,
    maxLength: cause === 'recipientTooLong' ? MAX_RECIPIENT_LENGTH : MAX_DESCRIPTION_LENGTH,
  });
}
