import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '../common';

/** For a link to a playlist that does not exist. */
export function MissingPlaylistState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      illustration="notFound"
      title={t('errors.notFoundTitle')}
      message={t('playlists.missing.message')}
      action={{
        label: t('playlists.missing.action'),
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Listen' })),
      }}
    />
  );
}
