import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { parseMarkdown } from '../../../domain/text/markdown';
import { openUrl } from '../../services/openUrl';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

function Span({ text, href, isBold, isItalic, isStruck, isCode }) {
  const { colors } = useTheme();
  return (
    <Text
      variant="bodyLarge"
      color={href ? 'link' : 'text'}
      weight={isBold ? 'bold' : undefined}
      role={href && 'link'}
      onPress={href && (() => openUrl(href))}
      style={[
        href && styles.link,
        isItalic && [styles.italic, isBold && styles.boldItalic],
        isStruck && styles.struck,
        isCode && [styles.code, { backgroundColor: colors.neutral }],
      ]}>
      {text}
    </Text>
  );
}

function Block({ depth, marker, isQuote, spans, isSelectable }) {
  const { colors } = useTheme();
  const marginLeft = Math.max(depth - 1, 0) * spacing.gutter;
  return (
    <View
      style={[styles.block, isQuote && styles.quote, { marginLeft, borderColor: colors.border }]}>
      {depth > 0 && (
        <Text variant="bodyLarge" color="muted" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text variant="bodyLarge" selectable={isSelectable} style={styles.paragraph}>
        {spans.map((span, index) => (
          <Span key={index} {...span} />
        ))}
      </Text>
    </View>
  );
}

export function MarkdownText({ text, isSelectable }) {
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} {...block} isSelectable={isSelectable} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  block: { flexDirection: 'row' },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
  marker: { minWidth: 20, paddingRight: spacing.xs },
  paragraph: { flex: 1, minWidth: 0 },
  link: { textDecorationLine: 'underline' },
  struck: { textDecorationLine: 'line-through' },
  // iOS does not slant a font that has no italic face.
  italic: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
  boldItalic: Platform.select({ ios: { fontWeight: '700' }, default: {} }),
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 14 },
});
