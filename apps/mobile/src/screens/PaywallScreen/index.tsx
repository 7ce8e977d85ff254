import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, StateView } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { OfferView } from './OfferView';
import { SubscribedView, UnconfirmedView } from './StatusViews';
import { usePaywall } from './usePaywall';

export function PaywallScreen(props: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { view, result, leavePaywall, ...controls } = usePaywall(props);
  const lessonId = props.route.params?.lessonId;

  return (
    <Screen>
      <Header dismissal="close" />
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
      {view === 'unconfirmed' && (
        <UnconfirmedView title={t('paywall.unconfirmedTitle')} message={t('paywall.results.unconfirmed')} />
      )}
      {view === 'checkNeeded' && (
        <UnconfirmedView title={t('paywall.checkNeeded.title')} message={t('paywall.checkNeeded.message')} />
      )}
    </Screen>
  );
}
