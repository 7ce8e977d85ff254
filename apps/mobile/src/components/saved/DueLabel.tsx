import type { Card } from '@mynah/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/common';
import { useDueLabel } from '@/hooks/useDueLabel';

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

const styles = StyleSheet.create({
  dueLabel: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingTop: 2 },
  dueText: { flexShrink: 1 },
});
