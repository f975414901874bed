import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';

/** Starts expanded if `isInUse`, so that no hidden option changes the result unnoticed. */
export function MoreOptions({ isInUse, children }: { isInUse: boolean; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInUse);
  return (
    <ListGroup>
      <ListRow
        title={t('calculators.moreOptions')}
        value={isInUse && !isExpanded ? t('calculators.optionsInUse') : undefined}
        aria-expanded={isExpanded}
        accessory={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Column style={styles.options}>{children}</Column>}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ options: { paddingVertical: 14 } });
