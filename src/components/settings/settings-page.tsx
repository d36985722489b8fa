import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { createThemedStyles } from '../ui/theme';
import { MAX_CONTENT_WIDTH, SPACING } from '../ui/tokens';

interface SettingsPageProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A pushed screen with a back button and one scrolling column. */
export function SettingsPage({ title, children }: SettingsPageProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={() => router.back()} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));
