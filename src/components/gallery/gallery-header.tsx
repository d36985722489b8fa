import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { TextField } from '../ui/text-field';
import { SPACING } from '../ui/tokens';
import { useBackAction } from '../ui/use-back-action';

interface GalleryHeaderProps {
  readonly canSearch: boolean;
  readonly canOpenFile: boolean;
  readonly onSearch: () => void;
  readonly onOpenFile: () => void;
}

export function GalleryHeader({
  canSearch,
  canOpenFile,
  onSearch,
  onOpenFile,
}: GalleryHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" style={styles.title}>
        Drawings
      </AppText>
      <View style={styles.buttons}>
        {canSearch && <IconButton icon={Search} label="Search" onPress={onSearch} />}
        <IconButton
          icon={FolderOpen}
          label="Open a file"
          isDisabled={!canOpenFile}
          onPress={onOpenFile}
        />
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      </View>
    </View>
  );
}

interface SearchHeaderProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
  readonly onCancel: () => void;
}

export function SearchHeader({ query, onChange, onCancel }: SearchHeaderProps): ReactElement {
  useBackAction(onCancel);
  return (
    <View style={[styles.header, styles.searchHeader]}>
      <View style={styles.field}>
        <TextField
          label="Search by title"
          isLabelHidden
          placeholder="Search by title"
          value={query}
          onChangeText={onChange}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 72,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
  },
  searchHeader: { paddingLeft: SPACING.lg, paddingRight: 0 },
  title: { flexGrow: 1 },
  buttons: { flexDirection: 'row' },
  field: { flex: 1 },
});
