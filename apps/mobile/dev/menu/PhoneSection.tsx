import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListGroup, ListRow, SwitchRow } from '@/components/common';
import { createAppStorage } from '@/storage/appStorage';
import { openCardRepository } from '@/storage/cardRepository';
import { devSettings } from '../devSettings';
import { createSampleCards } from '../sampleCards';
import type { SectionProps } from './SectionProps';

export function PhoneSection({ services, onRelaunch }: SectionProps): ReactNode {
  const settings = useStore(devSettings);

  async function addSampleCards(): Promise<void> {
    const repository = await openCardRepository(createAppStorage(services.keyValueStore));
    await repository.writeRecords(() =>
      createSampleCards(services.clock.getNow())
        .filter((card) => card.type === 'mistake' || repository.findWordCards(card.headword).length === 0)
        .map((card) => ({ card, isDirty: true })),
    );
    onRelaunch();
  }

  return (
    <ListGroup title="Phone">
      <SwitchRow
        title="Offline"
        value={settings.isOffline}
        onChange={(isOffline) => devSettings.setState({ isOffline })}
      />
      <SwitchRow
        title="Microphone denied"
        value={settings.isMicrophoneDenied}
        onChange={(isMicrophoneDenied) => devSettings.setState({ isMicrophoneDenied })}
      />
      <ListRow title="Add sample words and mistakes" onPress={() => void addSampleCards()} />
      <ListRow title="Relaunch the app" onPress={onRelaunch} />
    </ListGroup>
  );
}
