import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { size, space } from './tokens';

/** The page margins, which become a centred column on a wide window. */
export function Column({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...rest} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.margin },
});
