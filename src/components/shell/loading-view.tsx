import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../ui/theme';

export function LoadingView({ label }: { readonly label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={useColors().textMuted} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
