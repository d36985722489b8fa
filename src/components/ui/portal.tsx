import { createContext, use, useCallback, useId, useLayoutEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PortalEntry {
  readonly id: string;
  readonly content: ReactNode;
}

/** Sets the content of the portal `id`, or removes that portal when `content` is null. */
type SetPortalContent = (id: string, content: ReactNode) => void;

const PortalContext = createContext<SetPortalContent | null>(null);

function updateEntries(
  entries: readonly PortalEntry[],
  id: string,
  content: ReactNode,
): readonly PortalEntry[] {
  if (content === null) return entries.filter((entry) => entry.id !== id);
  if (!entries.some((entry) => entry.id === id)) return [...entries, { id, content }];
  return entries.map((entry) => (entry.id === id ? { id, content } : entry));
}

function PortalHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<readonly PortalEntry[]>([]);
  const setContent = useCallback<SetPortalContent>((id, content) => {
    setEntries((current) => updateEntries(current, id, content));
  }, []);
  return (
    <PortalContext value={setContent}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.screen}>
        {children}
      </View>
      {entries.map(({ id, content }, index) => (
        <View
          key={id}
          aria-hidden={index < entries.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/** The `screenLayout` of every Stack: it gives each screen its own portal host. */
export function renderScreenLayout({ children }: { readonly children: ReactNode }): ReactElement {
  return <PortalHost>{children}</PortalHost>;
}

/**
 * Renders `children` over the whole screen, with the contexts of the screen's navigator.
 * React Native's Modal is not used because iOS cannot present a dialog or the share sheet while
 * a Modal, such as the menu that opened it, is being dismissed.
 */
export function Portal({ children }: { readonly children: ReactElement }): null {
  const id = useId();
  const setContent = use(PortalContext);
  if (!setContent)
    throw new Error('Portal requires screenLayout={renderScreenLayout} on its Stack.');
  useLayoutEffect(() => setContent(id, children), [setContent, id, children]);
  useLayoutEffect(() => () => setContent(id, null), [setContent, id]);
  return null;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
