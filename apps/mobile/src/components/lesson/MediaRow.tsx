import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme';
import { AppText, Touchable, type TouchableProps } from '../common';

export interface MediaRowProps extends TouchableProps {
  picture: ReactNode;
  title: string;
  titleColor?: ColorName;
  /** A glyph at the end of the pressable area. */
  indicator?: ReactNode;
  /** Controls of their own, after the pressable area. */
  accessory?: ReactNode;
}

/** A picture beside a title, with `children` as the lines below the title. */
export function MediaRow({
  picture,
  title,
  titleColor,
  indicator,
  accessory,
  children,
  ...props
}: MediaRowProps): ReactNode {
  const content = (
    <>
      {picture}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {children}
      </View>
      {indicator ? <View style={styles.indicator}>{indicator}</View> : null}
    </>
  );
  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable style={styles.main} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the glyph of a 44-point accessory with the gutter.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 7 },
  texts: { flex: 1, marginLeft: 14 },
  indicator: { paddingHorizontal: 10 },
});
