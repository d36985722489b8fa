import { fromByteArray } from 'base64-js';
import type { Drawing } from '../../geometry/model/drawing';
import type { ExportScene } from '../../geometry/scene/export/export-scene';
import { serializeSceneToSvg } from '../../geometry/scene/export/svg';
import type { EditorStore } from '../editor/editor-store';
import { createFileName } from '../services/file-name';
import type { Photos, Sharing } from '../services/services';
import type { ScenePainter } from '../services/skia/scene-painter';
import { getCappedScale, type ExportOptions } from './export-options';

export interface ExportJob {
  readonly drawing: Pick<Drawing, 'title' | 'unit'>;
  readonly scene: ExportScene;
  readonly options: ExportOptions;
  readonly painter: ScenePainter;
}

export type ExportOutcome =
  'shared' | 'saved' | 'denied' | 'renderFailed' | 'shareFailed' | 'saveFailed';

export function setExportOptions(store: EditorStore, changes: Partial<ExportOptions>): void {
  store.setState(({ exportOptions }) => ({ exportOptions: { ...exportOptions, ...changes } }));
}

export async function shareExport(job: ExportJob, sharing: Sharing): Promise<ExportOutcome> {
  const type = job.options.format;
  const content = tryRender(() => (type === 'png' ? renderPng(job) : renderSvg(job)));
  if (content === null) return 'renderFailed';
  try {
    await sharing.shareFile({ fileName: createFileName(job.drawing.title, type), type, content });
    return 'shared';
  } catch {
    return 'shareFailed';
  }
}

export async function saveExportToPhotos(job: ExportJob, photos: Photos): Promise<ExportOutcome> {
  try {
    if (!(await photos.requestPermission())) return 'denied';
    const bytes = tryRender(() => renderPng(job));
    if (bytes === null) return 'renderFailed';
    await photos.savePng(createFileName(job.drawing.title, 'png'), bytes);
    return 'saved';
  } catch {
    return 'saveFailed';
  }
}

/** Null when `render` throws, as it does when memory is short. */
function tryRender<Content>(render: () => Content): Content | null {
  try {
    return render();
  } catch {
    return null;
  }
}

function renderPng({ scene, options, painter }: ExportJob): Uint8Array {
  return painter.renderPng(scene, getCappedScale(scene, options.scale));
}

function renderSvg({ drawing, scene, painter }: ExportJob): string {
  return serializeSceneToSvg(scene, {
    title: drawing.title,
    unit: drawing.unit,
    measureText: painter.measureText,
    encodeFont: (font) => fromByteArray(painter.fontFiles[font]),
  });
}
