import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { searchEntries } from '../../store/library/title-search';
import type { IndexEntry } from '../../store/persistence/drawing-index';
import { useLibraryState } from '../shell/app-context';
import { LoadingView } from '../shell/loading-view';
import { SaveErrorBanner } from '../shell/save-error-banner';
import { Banner, type Notice } from '../ui/banner';
import { IconButton } from '../ui/icon-button';
import { createThemedStyles } from '../ui/theme';
import { SHADOWS, SPACING } from '../ui/tokens';
import { DrawingGrid } from './drawing-grid';
import { DrawingMenu, type DrawingMenuState } from './drawing-menu';
import { GalleryHeader, SearchHeader } from './gallery-header';
import { EmptyGallery, GalleryLoadFailure, NoSearchMatches } from './gallery-states';
import { NewDrawingSheet } from './new-drawing-sheet';
import { SkippedRecordsNotice } from './skipped-records-notice';
import { useFileImport } from './use-file-import';

const ADD_BUTTON_SIZE = 60;

export function GalleryScreen(): ReactElement {
  const styles = useStyles();
  const isReady = useLibraryState(({ status }) => status === 'ready');
  const hasDrawings = useLibraryState(({ entries }) => entries.length > 0) && isReady;
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  const [menuState, setMenuState] = useState<DrawingMenuState | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const openNewDrawingSheet = (): void => setIsCreating(true);
  const { isImporting, openFile } = useFileImport(setNotice);
  const openMenu = useCallback((entry: IndexEntry) => setMenuState({ entry, step: 'actions' }), []);
  if (query !== null && !hasDrawings) setQuery(null);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      {query === null ? (
        <GalleryHeader
          canSearch={hasDrawings}
          canOpenFile={isReady && !isImporting}
          onSearch={() => setQuery('')}
          onOpenFile={openFile}
        />
      ) : (
        <SearchHeader query={query} onChange={setQuery} onCancel={() => setQuery(null)} />
      )}
      <View style={styles.notices}>
        <SaveErrorBanner />
        <SkippedRecordsNotice reason="unreadable" />
        <SkippedRecordsNotice reason="unknownVersion" />
        <SkippedRecordsNotice reason="corrupt" />
        {isImporting && <Banner tone="info" message="Opening the file…" />}
        {notice && <Banner {...notice} onDismiss={() => setNotice(null)} />}
        {/* Its gap separates the last notice from the content. */}
        <View />
      </View>
      <GalleryContent
        query={query ?? ''}
        onOpenMenu={openMenu}
        onNewDrawing={openNewDrawingSheet}
      />
      {hasDrawings && query === null && <NewDrawingButton onPress={openNewDrawingSheet} />}
      {isCreating && <NewDrawingSheet onClose={() => setIsCreating(false)} />}
      {menuState && (
        <DrawingMenu
          state={menuState}
          onChange={setMenuState}
          onError={(message) => setNotice({ tone: 'danger', message })}
        />
      )}
    </SafeAreaView>
  );
}

interface GalleryContentProps {
  readonly query: string;
  readonly onOpenMenu: (entry: IndexEntry) => void;
  readonly onNewDrawing: () => void;
}

function GalleryContent({ query, onOpenMenu, onNewDrawing }: GalleryContentProps): ReactElement {
  const status = useLibraryState((state) => state.status);
  const entries = useLibraryState((state) => state.entries);
  const matches = useMemo(() => searchEntries(entries, query), [entries, query]);
  if (status === 'loading') return <LoadingView label="Loading your drawings" />;
  if (status === 'failed') return <GalleryLoadFailure />;
  if (entries.length === 0) return <EmptyGallery onNewDrawing={onNewDrawing} />;
  if (matches.length === 0) return <NoSearchMatches query={query} />;
  return <DrawingGrid entries={matches} onOpenMenu={onOpenMenu} />;
}

function NewDrawingButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { bottom, right } = useSafeAreaInsets();
  return (
    <IconButton
      icon={Plus}
      iconSize={26}
      color="onAccent"
      label="New drawing"
      onPress={onPress}
      style={[styles.addButton, { bottom: bottom + SPACING.lg, right: right + SPACING.screen }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  addButton: {
    position: 'absolute',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 3,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.floating,
  },
}));
