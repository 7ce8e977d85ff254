import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '@/theme';
import { SwipeLabel } from './SwipeLabel';
import type { SwipeDirection } from './swipeRatings';

const SINGLE_CARD = [0];
const THRESHOLD_WIDTH_FRACTION = 0.2;

/** Swiper re-renders only when `cards` or `cardIndex` changes. A context reaches the card regardless. */
const ContentContext = createContext<ReactNode>(null);

function CardContent(): ReactNode {
  return useContext(ContentContext);
}

interface SwipeableCardProps {
  /** Shows the rating that a drag would give. */
  hasLabels: boolean;
  /** Called when a drag ends beyond the threshold. The card springs back until `exitDirection` is set. */
  onSwipe(direction: SwipeDirection): void;
  exitDirection: SwipeDirection | null;
  onExited(): void;
  children: ReactNode;
}

/**
 * One card that can be dragged sideways. Swiper reports its own swipes only after the card has left, too late
 * for a write that fails, so they are disabled and the card leaves on `exitDirection` instead.
 */
export function SwipeableCard({
  hasLabels,
  onSwipe,
  exitDirection,
  onExited,
  children,
}: SwipeableCardProps): ReactNode {
  const swiperRef = useRef<Swiper<number>>(null);
  const dragOffsetRef = useRef(0);
  const dragProgress = useSharedValue(0);
  const threshold = useWindowDimensions().width * THRESHOLD_WIDTH_FRACTION;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (exitDirection === 'left') swiperRef.current?.swipeLeft();
    if (exitDirection === 'right') swiperRef.current?.swipeRight();
  }, [exitDirection]);

  function trackDrag(offset: number): void {
    dragOffsetRef.current = offset;
    dragProgress.set(hasLabels ? offset / threshold : 0);
  }

  function endDrag(): void {
    const offset = dragOffsetRef.current;
    dragOffsetRef.current = 0;
    dragProgress.set(withTiming(0, { duration: DURATIONS_MS.normal }));
    if (Math.abs(offset) >= threshold) onSwipe(offset < 0 ? 'left' : 'right');
  }

  const content = (
    <>
      {children}
      <SwipeLabel direction="left" dragProgress={dragProgress} />
      <SwipeLabel direction="right" dragProgress={dragProgress} />
    </>
  );

  return (
    <View style={[styles.container, exitDirection !== null && styles.exiting]}>
      <ContentContext value={content}>
        <Swiper
          ref={swiperRef}
          cards={SINGLE_CARD}
          renderCard={() => <CardContent />}
          cardStyle={styles.card}
          backgroundColor="transparent"
          verticalSwipe={false}
          disableLeftSwipe
          disableRightSwipe
          horizontalThreshold={threshold}
          swipeAnimationDuration={isMotionReduced ? 0 : DURATIONS_MS.normal}
          onSwiping={trackDrag}
          onSwipedAborted={endDrag}
          onSwiped={onExited}
        />
      </ContentContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // A touch would stop the exit animation and centre the card again.
  exiting: { pointerEvents: 'none' },
  // By default Swiper sizes a card from the window.
  card: { top: 0, left: 0, width: '100%', height: '100%', userSelect: 'none' },
});
