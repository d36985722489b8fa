import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { readonly message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <AppText role="alert" variant="captionMedium" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  message: { flex: 1 },
});
