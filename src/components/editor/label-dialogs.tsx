import type { ReactElement } from 'react';
import type { Figure } from '../../geometry/figures/figure';
import { getFigureClassification } from '../../geometry/figures/figure-title';
import type { FigureLabel } from '../../store/editor/figure-labels';
import { renameShape, renameVertices, setLabelOverride } from '../../store/editor/label-actions';
import {
  parseVertexNames,
  getVertexNamesError,
  getNameListError,
  getOptionalTextError,
} from '../../store/forms/name-rules';
import { useEditorStore } from '../canvas/editor-context';
import { PromptDialog } from '../ui/prompt-dialog';

const NOTATION_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const VERTEX_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface FigureDialogProps {
  readonly figure: Figure;
  readonly onClose: () => void;
}

export function ShapeNameDialog({ figure, onClose }: FigureDialogProps): ReactElement {
  const store = useEditorStore();
  return (
    <PromptDialog
      title="Rename shape"
      fieldLabel="Name"
      initialText={figure.shape.label ?? ''}
      inputProps={{ placeholder: getFigureClassification(figure) }}
      validateText={getOptionalTextError}
      onSubmit={(text) => renameShape(store, figure.shape.id, text)}
      onClose={onClose}
    />
  );
}

export function VertexNamesDialog({ figure, onClose }: FigureDialogProps): ReactElement {
  const store = useEditorStore();
  const vertexCount = figure.vertices.length;
  return (
    <PromptDialog
      title="Rename vertices"
      fieldLabel="Names, in order"
      initialText={figure.vertices.map(({ name }) => name).join(' ')}
      inputProps={VERTEX_INPUT}
      validateText={(text) => getNameListError(parseVertexNames(text, vertexCount), vertexCount)}
      onSubmit={(text) =>
        renameVertices(store, figure.shape.id, parseVertexNames(text, vertexCount))
      }
      onClose={onClose}
    />
  );
}

/** Renames the label's vertex, or replaces the label's value with text. */
export function LabelTextDialog({
  figure,
  label,
  onClose,
}: FigureDialogProps & { readonly label: FigureLabel }): ReactElement {
  const store = useEditorStore();
  const { key, title, vertexIndex } = label;
  if (vertexIndex === null) {
    return (
      <PromptDialog
        title={title}
        fieldLabel="Text in place of the value"
        initialText={figure.shape.labelOverrides[key]?.text ?? ''}
        inputProps={{ ...NOTATION_INPUT, placeholder: 'For example x' }}
        validateText={getOptionalTextError}
        onSubmit={(text) => setLabelOverride(store, key, { text })}
        onClose={onClose}
      />
    );
  }

  const names = figure.vertices.map(({ name }) => name);
  const replaceName = (text: string): string[] =>
    names.flatMap((name, index) => (index === vertexIndex ? parseVertexNames(text, 1) : name));
  return (
    <PromptDialog
      title={title}
      fieldLabel="Name"
      initialText={names[vertexIndex] ?? ''}
      inputProps={VERTEX_INPUT}
      validateText={(text) =>
        getNameListError(parseVertexNames(text, 1), 1) ?? getVertexNamesError(replaceName(text))
      }
      onSubmit={(text) => renameVertices(store, figure.shape.id, replaceName(text))}
      onClose={onClose}
    />
  );
}
