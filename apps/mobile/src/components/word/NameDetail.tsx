import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/hooks/useSheet';
import { Button, ListGroup, ListRow } from '../common';
import { SheetContent } from '../overlay/SheetContent';
import { Headword } from './Headword';

/** What the sheet shows for a proper name, which has no dictionary entry. */
export function NameDetail({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  return (
    <SheetContent footer={<Button label={t('common.done')} variant="tonal" onPress={closeSheet} />}>
      <Headword text={name} />
      <ListGroup>
        <ListRow
          icon="badge"
          tone="info"
          title={t('dictionary.entry.nameTitle')}
          subtitle={t('dictionary.entry.nameMessage')}
        />
      </ListGroup>
    </SheetContent>
  );
}
