import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '@/components/common';
import { BLANK, maskFinalArticle } from '@/domain/games/cloze';
import type { StoryParagraph } from '@/domain/games/story';
import { useStyles } from './styles';

interface ParagraphTextProps {
  paragraph: StoryParagraph;
  /** The blanks of the story are filled in order, so this is also the index of the next one. */
  filledCount: number;
}

export function ParagraphText({ paragraph, filledCount }: ParagraphTextProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const blanks = paragraph.blanks.map((blank) =>
    blank.index < filledCount ? blank : { ...blank, before: maskFinalArticle(blank.before), answer: null },
  );
  const label = blanks.map(({ before, answer }) => before + (answer ?? t('games.blank'))).join('');
  return (
    <AppText variant="reading" accessibilityLanguage="en" aria-label={label + paragraph.after}>
      {blanks.map(({ index, before, answer }) => (
        <Fragment key={index}>
          {before}
          <Text style={[answer !== null && styles.filledBlank, index === filledCount && styles.activeBlank]}>
            {answer ?? BLANK}
          </Text>
        </Fragment>
      ))}
      {paragraph.after}
    </AppText>
  );
}
