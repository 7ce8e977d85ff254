import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListGroup, ListRow } from '@/components/common';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useSheet } from '@/hooks/useSheet';
import LICENCE_NOTICES from './licenceNotices.json';

/** Names and licence notices are not translated. */
const CREDITS = [
  { id: 'wordNet', name: 'WordNet 3.1', icon: 'menu-book', tone: 'primary' },
  { id: 'cmuDictionary', name: 'CMU Pronouncing Dictionary', icon: 'hearing', tone: 'accent' },
  { id: 'scowl', name: 'SCOWL', icon: 'spellcheck', tone: 'success' },
  { id: 'symSpell', name: 'SymSpell', icon: 'bar-chart', tone: 'info' },
  { id: 'fonts', name: 'Be Vietnam Pro, Literata, Noto Sans', icon: 'text-fields', tone: 'primary' },
  { id: 'icons', name: 'Material Icons', icon: 'category', tone: 'accent' },
] as const;

function LicenceSheet({ id, name }: (typeof CREDITS)[number]): ReactNode {
  return (
    <SheetContent title={name}>
      {LICENCE_NOTICES[id].map((paragraph) => (
        <AppText key={paragraph} selectable variant="caption" color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </SheetContent>
  );
}

export function CreditList(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  return (
    <ListGroup title={t('about.credits.title')}>
      {CREDITS.map((credit) => (
        <ListRow
          key={credit.id}
          icon={credit.icon}
          tone={credit.tone}
          title={credit.name}
          subtitle={t(`about.credits.${credit.id}`)}
          onPress={() => openSheet(<LicenceSheet {...credit} />)}
        />
      ))}
    </ListGroup>
  );
}
