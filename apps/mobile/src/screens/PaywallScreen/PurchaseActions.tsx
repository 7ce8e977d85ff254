import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, type ButtonProps, Notice, Skeleton, SkeletonBlock } from '@/components/common';
import type { QueryState } from '@/hooks/queries/useCachedQuery';
import { useIsOnline } from '@/hooks/useDevice';
import type { PurchaseControls } from '@/hooks/usePurchaseAction';
import type { PurchaseAction, PurchaseResult } from '@/stores/entitlementStore';
import { BUTTON_HEIGHT, RADII } from '@/theme';
import { useStyles } from './styles';
import type { OfferTerms } from './useOffer';

interface PurchaseButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  action: PurchaseAction;
  controls: PurchaseControls;
}

export function PurchaseButton({ action, controls, ...props }: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const { activeAction, startAction } = controls;
  return (
    <Button
      label={t(`paywall.${action}`)}
      isBusy={activeAction === action}
      disabled={activeAction !== null && activeAction !== action}
      onPress={() => startAction(action)}
      {...props}
    />
  );
}

interface PurchaseActionsProps {
  offer: QueryState<OfferTerms>;
  controls: PurchaseControls;
  result: PurchaseResult | null;
}

/** The content of the Paywall's bottom bar: the price and the buttons, or why they are missing. */
export function PurchaseActions({ offer, controls, result }: PurchaseActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (offer.error) {
    return (
      <>
        <Notice
          isAlert
          icon="cloud-off"
          message={t(isOnline ? 'paywall.storeUnavailable' : 'paywall.storeOffline')}
        />
        <Button label={t('common.retry')} onPress={offer.refetch} />
      </>
    );
  }
  if (!offer.data) {
    return (
      <Skeleton style={styles.priceSkeleton}>
        <SkeletonBlock height={18} width="40%" />
        <SkeletonBlock height={14} width="70%" />
        <SkeletonBlock height={BUTTON_HEIGHT} radius={RADII.button} />
      </Skeleton>
    );
  }

  const { price, isTrialEligible } = offer.data;
  const isFailure = result === 'failed' || result === 'restoreFailed';
  return (
    <>
      {result && (
        <Notice
          isAlert
          icon={isFailure ? 'error-outline' : 'info-outline'}
          tone={isFailure ? 'error' : 'info'}
          message={t(`paywall.results.${result}`)}
        />
      )}
      <View accessible>
        <AppText variant="section" align="center">
          {price}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t(isTrialEligible ? 'paywall.priceNote.trial' : 'paywall.priceNote.subscription')}
        </AppText>
      </View>
      {isTrialEligible ? (
        <View>
          <PurchaseButton action="startTrial" controls={controls} />
          <PurchaseButton action="subscribe" controls={controls} variant="text" size="small" />
        </View>
      ) : (
        <PurchaseButton action="subscribe" controls={controls} />
      )}
    </>
  );
}
