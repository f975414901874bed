import type { ReactNode } from 'react';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Column, Row } from './Flex';
import { ErrorMessage, Hint } from './Message';
import { Text } from './Text';

export type FieldProps = { label: string; counter?: string; hint?: string; error?: string };

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  counter,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={5}>
      <Row justify="space-between">
        <Text variant="label" color="secondary">
          {label}
        </Text>
        {counter !== undefined && (
          <Text variant="label" color={error ? 'danger' : 'secondary'}>
            {counter}
          </Text>
        )}
      </Row>
      {children}
      {error !== undefined && <ErrorMessage text={error} />}
      {error === undefined && hint !== undefined && <Hint text={hint} />}
    </Column>
  );
}

export const useInputFrameStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.tones.danger.text },
}));
