import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';
import { TextInput } from '../ui/TextInput';
import { TokenText } from './TokenText';

/** A wrapping input that highlights `tokens`. A native input takes styled spans as its value. */
export function TokenInput({ text, tokens, onSubmit, ...inputProps }) {
  return (
    <TextInput
      multiline
      enterKeyHint="done"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      style={styles.input}
      {...inputProps}>
      <TokenText text={text} tokens={tokens} />
    </TextInput>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, paddingVertical: 11 },
});
