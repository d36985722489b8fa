import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../ui/tokens';
import { FormScrollView } from './form-scroll-view';
import { useFormLayout } from './use-form-layout';

interface FormBodyProps {
  /** Stays above the scrolling fields in the regular layout, and scrolls with them in the compact one. */
  readonly preview: ReactNode;
  readonly children: ReactNode;
}

export function FormBody({ preview, children }: FormBodyProps): ReactElement {
  const { isCompact } = useFormLayout();
  return (
    <>
      {!isCompact && <PinnedHeader>{preview}</PinnedHeader>}
      <FormScrollView>
        {isCompact && preview}
        {children}
      </FormScrollView>
    </>
  );
}

export function PinnedHeader({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
