import { Text as NativeText } from 'react-native';

import { splitByTokens } from '../../../domain/quickAdd/tokenizer';
import { useTheme } from '../../theme/ThemeContext';

/** Text spans that inherit their font from the parent, with the recognised words highlighted. */
export function TokenText({ text, tokens }) {
  const { colors } = useTheme();
  const tokenStyle = { color: colors.link, backgroundColor: colors.soft };
  return splitByTokens(text, tokens).map((segment, index) => (
    <NativeText key={index} style={segment.token && tokenStyle}>
      {segment.text}
    </NativeText>
  ));
}
