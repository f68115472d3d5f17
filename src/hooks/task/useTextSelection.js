import { useState } from 'react';

/**
 * Tracks an input's selection and lets code move it. The input is controlled only until its next
 * event, because a selection that is always controlled fights the phone's keyboard.
 */
export function useTextSelection(initialCursor = 0) {
  const [state, setState] = useState({
    selection: { start: initialCursor, end: initialCursor },
    isControlled: initialCursor > 0,
  });

  return {
    selection: state.selection,
    setSelection: (selection) => setState({ selection, isControlled: true }),
    selectionProps: {
      selection: state.isControlled ? state.selection : undefined,
      onChange: () => setState(({ selection }) => ({ selection, isControlled: false })),
      onSelectionChange: ({ nativeEvent }) =>
        setState({ selection: nativeEvent.selection, isControlled: false }),
    },
  };
}
