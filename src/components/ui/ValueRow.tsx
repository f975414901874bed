import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';

/** A label and its value. A value that does not fit moves to its own line. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible wraps>
      <Text color="secondary">{label}</Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1 } });
