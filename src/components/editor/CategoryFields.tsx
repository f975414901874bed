import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TileGroup } from '@/components/ui/TileGroup';
import { CATEGORIES } from '@/domain/record';
import { CATEGORY_ICONS } from '@/theme/icons';

import { ZakatFields, type ZakatFieldsProps } from './ZakatFields';

export function CategoryFields(props: ZakatFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: props.form.control, name: 'category' });
  const options = CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    ...CATEGORY_ICONS[value],
  }));
  return (
    <>
      <TileGroup
        label={t('common.category')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'zakat' && <ZakatFields {...props} />}
    </>
  );
}
