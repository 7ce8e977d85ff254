import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADII, type Tone, useTheme } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface PanelProps extends TouchableProps {
  /** Fills the panel with the tone's container colour, instead of outlining it. */
  tone?: Tone;
}

/** A rounded container. With `onPress` it is a button. */
export function Panel({ tone, style, ...props }: PanelProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const panelStyle = [
    styles.panel,
    tone ? { backgroundColor: colors[`${tone}Container`] } : styles.outlined,
    style,
  ];
  return props.onPress ? (
    <Touchable style={panelStyle} {...props} />
  ) : (
    <View style={panelStyle}>{props.children}</View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: 16, borderRadius: RADII.card },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
