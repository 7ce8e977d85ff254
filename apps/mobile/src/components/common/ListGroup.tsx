import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme';
import { AppText } from './AppText';
import { Panel } from './Panel';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A panel of rows with a line between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary">
          {title}
        </AppText>
      )}
      <Panel style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separatedRow}>{row}</View>
        ))}
      </Panel>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: 8 },
  rows: { paddingVertical: 2 },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
