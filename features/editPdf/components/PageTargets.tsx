import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { FIXED } from '@/constants/theme';
import type { Annotation } from '@/utils/marks/annotation';
import { isTickBox, shownText, showsValue, type PdfField } from '@/utils/marks/pdfField';
import { grown, mapPoint, mapRect, rectAround } from '@/utils/pageSpace';

import { useEditor, useEditorState, useEdits } from '../hooks/useEditor';
import { FRAME_GAP } from '../services/Drag';
import { filledField } from '../services/edits';
import { handleOf } from '../services/markGeometry';
import { MARK_NAMES } from '../services/markTools';
import { pressField, pressMark } from '../services/tapOnPage';
import type { OnSheet } from './DrawingView';
import { Placed } from './Placed';

const HANDLE_SIZE = 2 * FRAME_GAP;

/** A screen reader's double tap. Fingers are followed by the viewer, which also counts a near miss. */
function activatedBy(onActivate: () => void): ViewProps {
  return { accessible: true, accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: onActivate };
}

function describeField(field: PdfField): ViewProps {
  if (isTickBox(field)) return { role: 'checkbox', 'aria-label': field.label, 'aria-checked': showsValue(field) };
  return { role: 'button', 'aria-label': showsValue(field) ? `${field.label}: ${shownText(field)}` : field.label };
}

function SelectionFrame({ mark, toSheet, zoom }: OnSheet & { mark: Annotation }): ReactNode {
  const page = useEditor().shownPage(mark.page);
  const gap = FRAME_GAP / zoom;
  const handle = mapPoint(toSheet, handleOf(mark, page, gap / Math.hypot(toSheet[0], toSheet[1])));
  const size = { width: HANDLE_SIZE / zoom, height: HANDLE_SIZE / zoom };
  return (
    <>
      <Placed rect={grown(mapRect(toSheet, mark.rect), gap)} density={zoom} style={styles.frame} />
      <Placed rect={rectAround(handle, size)} density={zoom} style={styles.handle} />
    </>
  );
}

/** Shows what on a page can be tapped and what is selected, and tells screen readers. */
export function PageTargets({
  fields,
  marks,
  toSheet,
  zoom,
}: OnSheet & { fields: PdfField[]; marks: Annotation[] }): ReactNode {
  const editor = useEditor();
  const edits = useEdits();
  const selectedId = useEditorState(({ selection }) => selection?.id);
  const selected = marks.find(({ id }) => id === selectedId);
  return (
    <>
      {fields
        .filter(({ fillable }) => fillable)
        .map((field) => (
          <Placed
            key={field.index}
            rect={mapRect(toSheet, field.rect)}
            density={zoom}
            {...describeField(filledField(edits, field))}
            {...activatedBy(() => pressField(editor, field))}
            style={styles.field}
          />
        ))}
      {marks.map((mark) => (
        <Placed
          key={mark.id}
          rect={mapRect(toSheet, mark.rect)}
          density={zoom}
          role="button"
          aria-label={mark.text ? `${MARK_NAMES[mark.type]}: ${mark.text}` : MARK_NAMES[mark.type]}
          {...activatedBy(() => pressMark(editor, mark))}
        />
      ))}
      {selected && <SelectionFrame mark={selected} toSheet={toSheet} zoom={zoom} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { backgroundColor: FIXED.indigoWash, opacity: 0.7 },
  frame: { borderWidth: 1.5, borderRadius: 4, borderColor: FIXED.indigo, pointerEvents: 'none' },
  handle: {
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 2,
    borderColor: FIXED.white,
    backgroundColor: FIXED.indigo,
    pointerEvents: 'none',
  },
});
