import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Turn } from '@/domain/games/turn';
import { ScrollBody } from '../common';

interface QuestionBodyProps {
  turn: Turn;
  children: ReactNode;
}

/** Holds a question that ends with its options, and keeps those in view when a hint shrinks the viewport. */
export function QuestionBody({ turn, children }: QuestionBodyProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const isOpen = turn.status === 'open';
  const hasHint = isOpen && turn.wrongAnswers.length > 0;

  function handleLayout(): void {
    if (hasHint) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <ScrollBody ref={scrollRef} hasBottomInset={isOpen && !hasHint} onLayout={handleLayout}>
      {children}
    </ScrollBody>
  );
}
