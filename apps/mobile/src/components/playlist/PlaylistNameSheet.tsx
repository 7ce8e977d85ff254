import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_PLAYLIST_NAME_LENGTH, playlistNameSchema } from '@/domain/playlists/Playlist';
import { useRunAction } from '@/hooks/useRunAction';
import { useSheet } from '@/hooks/useSheet';
import { Button, TextField } from '../common';
import { SheetContent } from '../overlay/SheetContent';

const formSchema = z.object({ name: playlistNameSchema });

interface PlaylistNameSheetProps {
  /** The name to change. Without it, the sheet names a new playlist. */
  currentName?: string;
  /** The sheet closes when this resolves. If it rejects, the typed name stays. */
  onSubmit(name: string): Promise<void>;
}

export function PlaylistNameSheet({ currentName, onSubmit }: PlaylistNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const runAction = useRunAction();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: currentName ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const isNew = currentName === undefined;
  const errorMessage =
    fieldState.error?.type === 'too_big'
      ? t('playlists.name.tooLong', { limit: MAX_PLAYLIST_NAME_LENGTH })
      : t('playlists.name.required');

  const submitName = (): void =>
    runAction(
      handleSubmit(async ({ name }) => {
        await onSubmit(name);
        closeSheet();
      }),
    );

  return (
    <SheetContent
      title={t(isNew ? 'playlists.new' : 'playlists.renameTitle')}
      footer={
        <Button
          label={t(isNew ? 'playlists.create' : 'playlists.saveName')}
          isBusy={formState.isSubmitting}
          onPress={submitName}
        />
      }
    >
      <TextField
        autoFocus
        label={t('playlists.name.label')}
        placeholder={t('playlists.name.placeholder')}
        returnKeyType="done"
        characterLimit={MAX_PLAYLIST_NAME_LENGTH}
        error={fieldState.error && errorMessage}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitName}
      />
    </SheetContent>
  );
}
