import type { Card } from '@mynah/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/common';
import { useDueLabel } from '@/hooks/useDueLabel';
import { styles } from './styles';

export function DueLabel({ card }: { card: Card }): ReactNode {
  const label = useDueLabel(card);
  const isFixed = card.state === 'fixed';
  const color = isFixed ? 'success' : 'textSecondary';
  return (
    <View style={styles.dueLabel}>
      <Icon name={isFixed ? 'check-circle' : 'schedule'} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.dueText}>
        {label}
      </AppText>
    </View>
  );
}
