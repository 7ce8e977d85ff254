import type { DictEntry, Sense } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SenseGroup } from '@/domain/dictionary/groupOtherSenses';
import { createStylesHook } from '@/theme';
import { AppText, Chip } from '../common';
import { CollocationChips } from './CollocationChips';
import { SaveSenseButton } from './SaveSenseButton';
import { SenseBody } from './SenseBody';

interface SenseGroupViewProps {
  entry: DictEntry;
  group: SenseGroup;
  /** The sense in the heading. Another sense shows its pronunciation only where that differs. */
  mainSense: Sense;
  /** The sense of the word's card, which has no Save button. */
  savedSense: Sense | undefined;
  onSave(sense: Sense): void;
}

/** The numbered senses of one part of speech. */
export function SenseGroupView({
  entry,
  group,
  mainSense,
  savedSense,
  onSave,
}: SenseGroupViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View accessible role="heading" style={styles.heading}>
        <Chip variant="primary" style={styles.posChip}>
          {t(`common.partsOfSpeech.${group.pos}`)}
        </Chip>
        <View style={styles.divider} />
      </View>
      {group.senses.map((sense) => (
        <View key={sense.ordinal} style={styles.sense}>
          <AppText variant="bodyStrong" color="textSecondary" style={styles.ordinal}>
            {sense.ordinal}
          </AppText>
          <View style={styles.senseContent}>
            {sense.ipa !== mainSense.ipa && sense.ipa !== '' && (
              <AppText variant="phonetic" color="textSecondary">{`/${sense.ipa}/`}</AppText>
            )}
            <SenseBody sense={sense} />
            {sense.collocations.length > 0 && (
              <CollocationChips entry={entry} collocations={sense.collocations} />
            )}
            {(sense.pos !== savedSense?.pos || sense.def !== savedSense.def) && (
              <SaveSenseButton onPress={() => onSave(sense)} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: 16 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  posChip: { paddingVertical: 2 },
  divider: { flex: 1, height: 1, backgroundColor: colors.border },
  sense: { flexDirection: 'row', gap: 8 },
  ordinal: { minWidth: 18 },
  senseContent: { flex: 1, gap: 8 },
}));
