import type { DictEntry } from '@mynah/shared';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClipButton } from '../audio/ClipButton';
import { useWordAudioUrl } from './useWordAudioUrl';

interface WordAudioButtonProps extends Pick<ComponentProps<typeof ClipButton>, 'variant'> {
  entry: DictEntry;
}

export function WordAudioButton({ entry, variant }: WordAudioButtonProps): ReactNode {
  const { t } = useTranslation();
  const url = useWordAudioUrl(entry);
  if (url === null) return null;
  return (
    <ClipButton
      clip={{ url }}
      variant={variant}
      label={t('dictionary.entry.listen', { headword: entry.headword })}
    />
  );
}
