import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH } from 'app/theme/metrics';

/** Fills the width of a phone, and centres a column of readable width on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
