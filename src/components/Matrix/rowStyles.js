import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';

export const CHECKBOX_SIZE = 18;
const CARD_RADIUS = 12;

/** Shared by a row and its floating copy, which must match to the point. */
export const rowStyles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS },
  // The target reaches into the cell's margin, which leaves the narrow card's width to the title.
  checkbox: { position: 'absolute', top: 0, left: -6, zIndex: 1 },
  body: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: 31,
    paddingRight: 5,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: CARD_RADIUS,
  },
});
