import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  AppText,
  BottomBar,
  Button,
  Illustration,
  Notice,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
} from '@/components/common';
import { useCourses } from '@/hooks/queries/useCourses';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { PurchaseControls } from '@/hooks/usePurchaseAction';
import { useSubscription } from '@/hooks/useSubscription';
import type { PurchaseResult } from '@/stores/entitlementStore';
import { RADII } from '@/theme';
import { BenefitList, FreeFeatureList } from './FeatureLists';
import { PurchaseActions } from './PurchaseActions';
import { useStyles } from './styles';
import { TrialTimeline } from './TrialTimeline';
import { useOffer } from './useOffer';

const LEGAL_PAGES = ['terms', 'privacy'] as const;
const TIMELINE_SKELETON_HEIGHT = 240;

interface OfferViewProps {
  lessonId: string | undefined;
  controls: PurchaseControls;
  result: PurchaseResult | null;
}

export function OfferView({ lessonId, controls, result }: OfferViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const offer = useOffer();
  const terms = offer.data;
  const { endsAt, detail } = useSubscription();
  const { data: courses = [] } = useCourses();
  const lesson = courses.flatMap((course) => course.lessons).find(({ id }) => id === lessonId);

  return (
    <>
      <ScrollBody contentContainerStyle={styles.body}>
        {!isShortWindow && <Illustration name="paywall" style={styles.illustration} />}
        <View style={styles.titles}>
          <AppText variant="label" color="primary">
            {t('paywall.name')}
          </AppText>
          <AppText role="heading" variant="title">
            {t('paywall.title')}
          </AppText>
          {lesson && (
            <AppText color="textSecondary">{t('paywall.lessonIncluded', { title: lesson.title })}</AppText>
          )}
        </View>
        <BenefitList />
        {!terms && !offer.error && (
          <Skeleton>
            <SkeletonBlock height={TIMELINE_SKELETON_HEIGHT} radius={RADII.card} />
          </Skeleton>
        )}
        {terms?.isTrialEligible === true && <TrialTimeline {...terms} />}
        {terms?.isTrialEligible === false && (
          <Notice icon="info-outline" message={endsAt ? detail : t('paywall.trialUsed')} />
        )}
        <FreeFeatureList />
        {terms && (
          <AppText variant="caption" color="textSecondary">
            {t('paywall.renewalTerms', { price: terms.price, store: terms.store })}
          </AppText>
        )}
        <View style={styles.links}>
          {LEGAL_PAGES.map((page) => (
            <Button
              key={page}
              role="link"
              label={t(`paywall.${page}`)}
              variant="text"
              size="small"
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </View>
      </ScrollBody>
      <BottomBar isRaised style={styles.bottomBar}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.actions}>
          <PurchaseActions offer={offer} controls={controls} result={result} />
        </ScrollView>
      </BottomBar>
    </>
  );
}
