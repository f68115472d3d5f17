import { Platform, StyleSheet } from 'react-native';

import { TextInput } from './TextInput';

/** A bare input as tall as its text. With `isSingleParagraph`, Return ends the editing. */
export function GrowingInput({ isSingleParagraph = false, style, ...inputProps }) {
  return (
    <TextInput
      multiline
      submitBehavior={isSingleParagraph ? 'blurAndSubmit' : 'newline'}
      returnKeyType={isSingleParagraph ? 'done' : undefined}
      onKeyPress={isSingleParagraph && Platform.OS === 'web' ? blurOnEnter : undefined}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

// react-native-web does not implement `submitBehavior`.
function blurOnEnter(event) {
  if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
  event.preventDefault();
  event.target.blur();
}

const styles = StyleSheet.create({
  input: Platform.select({ web: { fieldSizing: 'content' }, default: { paddingTop: 0 } }),
});
