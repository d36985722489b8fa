import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusLine } from './status-line';
import { SPACING } from './tokens';

export function FieldError({ message }: { readonly message: string }): ReactElement {
  return (
    <StatusLine role="alert" icon={CircleAlert} color="danger" text={message} style={styles.line} />
  );
}

const styles = StyleSheet.create({ line: { marginTop: SPACING.sm } });
