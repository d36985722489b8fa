import { useRouter } from 'expo-router';

import { useEditor } from '../canvas/editor-context';

/** Returns a function that goes back to the Canvas. Unlike `back`, a double tap stops there. */
export function useCloseSheetRoute(): () => void {
  const router = useRouter();
  const id = useEditor((state) => state.drawing.id);
  return () => router.dismissTo({ pathname: '/drawing/[id]', params: { id } });
}
