import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Illustration, Panel } from '@/components/common';
import { useSubscription } from '@/hooks/useSubscription';
import { styles } from './styles';

export function SubscriptionCard(): ReactNode {
  const navigation = useNavigation();
  const { title, detail } = useSubscription();
  return (
    <Panel tone="primary" onPress={() => navigation.navigate('Paywall')} style={styles.subscriptionCard}>
      <Illustration name="paywall" style={styles.subscriptionPicture} />
      <View style={styles.subscriptionTexts}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color="primary" />
    </Panel>
  );
}
