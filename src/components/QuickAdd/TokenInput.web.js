import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';
import { TokenText } from './TokenText';

/** A textarea cannot style spans, so a transparent one lies over a highlighted copy of its text. */
export function TokenInput({ text, tokens, onSubmit, ...inputProps }) {
  const { colors } = useTheme();

  function handleKeyPress(event) {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View>
      <Text aria-hidden variant="bodyLarge" style={styles.text}>
        <TokenText text={`${text} `} tokens={tokens} />
      </Text>
      <TextInput
        multiline
        value={text}
        enterKeyHint="done"
        onKeyPress={handleKeyPress}
        style={[StyleSheet.absoluteFill, styles.text, styles.input, { caretColor: colors.link }]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 11 },
  input: { color: 'transparent', overflow: 'hidden' },
});
