import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, StateView } from '@/components/common';
import { NeedsConnectionState } from '@/components/lesson/NeedsConnectionState';
import type { ScreenProps } from '@/navigation/routes';
import { OfferView } from './OfferView';
import { PurchaseButton } from './PurchaseActions';
import { SubscribedView, UnconfirmedView } from './StatusViews';
import { useStyles } from './styles';
import { usePaywall } from './usePaywall';

export function PaywallScreen(props: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { view, result, leavePaywall, ...controls } = usePaywall(props);
  const lessonId = props.route.params?.lessonId;

  return (
    <Screen>
      <Header dismissal="close">
        {view === 'offer' && (
          <PurchaseButton
            action="restore"
            controls={controls}
            variant="text"
            size="small"
            style={styles.restoreButton}
          />
        )}
      </Header>
      {view === 'offer' && <OfferView lessonId={lessonId} controls={controls} result={result} />}
      {view === 'subscribed' && (
        <SubscribedView
          continueLabel={t(lessonId ? 'paywall.openLesson' : 'paywall.keepLearning')}
          onContinue={leavePaywall}
        />
      )}
      {view === 'pending' && (
        <StateView
          illustration="thinking"
          title={t('paywall.pendingTitle')}
          message={t('paywall.results.pending')}
          action={{ label: t('paywall.keepLearning'), onPress: props.navigation.goBack }}
        />
      )}
      {view === 'unconfirmed' && <UnconfirmedView />}
      {view === 'needsConnection' && <NeedsConnectionState />}
    </Screen>
  );
}
