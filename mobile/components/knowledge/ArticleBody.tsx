import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { hasParents, MarkdownIt, type RenderFunction } from 'react-native-markdown-display';
import { Text } from '@/components/ui/Text';
import { colors, CRAMPED_TEXT_SCALE, MAX_TEXT_SCALE, radii, space, typeStyles } from '@/constants/theme';
import { sized } from '@/services/textSize';

// Articles also come from the server, so only these rules are on: no HTML, images or links.
const TEXT_ONLY = MarkdownIt('zero', { maxNesting: 8 }).enable([
  'emphasis',
  'escape',
  'heading',
  'list',
  'newline',
  'table',
]);

const heading: RenderFunction = ({ key }, children) => (
  <Text key={key} variant="section" style={styles.heading}>
    {children}
  </Text>
);
/** The kit's text follows the reader's text size. In a table it grows less, since the columns cannot. */
const text: RenderFunction = ({ key, content }, _children, parents, _styles, inherited) => (
  <Text
    key={key}
    style={inherited}
    maxFontSizeMultiplier={hasParents(parents, 'table') ? CRAMPED_TEXT_SCALE : undefined}
  >
    {content}
  </Text>
);
const RULES = {
  text,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  softbreak: () => ' ',
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={TEXT_ONLY} rules={RULES} style={MARKDOWN_STYLES}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });

const BOLD = { fontFamily: typeStyles.strong.fontFamily, fontWeight: 'normal' } as const;
const READING = { fontSize: 16, lineHeight: 24 };
const MARKER = {
  ...BOLD,
  ...StyleSheet.flatten(sized(READING, MAX_TEXT_SCALE)),
  minWidth: 16,
  marginLeft: 0,
  marginRight: space.sm,
  color: colors.primary,
};

const MARKDOWN_STYLES = StyleSheet.create({
  body: { ...typeStyles.body, ...READING, color: colors.ink, gap: space.md },
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, typeStyles.section])),
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: BOLD,
  bullet_list: { gap: space.sm },
  ordered_list: { gap: space.sm },
  bullet_list_icon: MARKER,
  ordered_list_icon: MARKER,
  table: { borderColor: colors.border, borderBottomWidth: 0, borderRadius: radii.chip, overflow: 'hidden' },
  thead: { ...typeStyles.label, color: colors.primary, backgroundColor: colors.tint },
  tr: { borderColor: colors.border },
  th: { padding: space.sm },
  td: { padding: space.sm, paddingRight: 0, fontSize: 15, lineHeight: 21 },
});
