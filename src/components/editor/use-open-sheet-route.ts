import { useRouter } from 'expo-router';

import { useEditor } from '../canvas/editor-context';

type SheetRoute = 'add-shape' | 'parameters' | 'transform' | 'export';

/** Returns a function that opens one of the open drawing's modal routes. */
export function useOpenSheetRoute(): (route: SheetRoute, params?: { shapeId: string }) => void {
  const router = useRouter();
  const id = useEditor((state) => state.drawing.id);
  return (route, params) =>
    router.navigate({ pathname: `/drawing/[id]/${route}`, params: { id, ...params } });
}
