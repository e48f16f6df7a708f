import type { Source } from '@sugarhouse/core/knowledge/article';
import { BUNDLED_LIBRARY } from '@sugarhouse/core/knowledge/bundled.generated';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

// An address that only the server vouches for is shown, but never opened.
const SHIPPED_ADDRESSES = new Set(
  BUNDLED_LIBRARY.articles.flatMap(({ sources }) => sources.map(({ url }) => url)),
);

function SourceLine({ name, url }: Source): ReactElement {
  const open = useAction(() => Linking.openURL(url!));
  if (!url || !SHIPPED_ADDRESSES.has(url))
    return (
      <Text variant="caption" color={colors.ink} selectable>
        {url ? `${name}, ${url}` : name}
      </Text>
    );
  return (
    <Touchable role="link" onPress={() => open.run()} style={styles.link}>
      <View style={styles.words}>
        <Text variant="caption" color={colors.ink}>
          {name}
        </Text>
        <Text variant="label" color={colors.primary}>
          {url.split('/')[2]}
        </Text>
      </View>
      <ExternalLink size={18} color={colors.primary} />
    </Touchable>
  );
}

export function SourcesCard({ sources }: { sources: readonly Source[] }): ReactElement {
  return (
    <Card title={sources.length === 1 ? 'Source' : 'Sources'} testID="sources">
      {sources.map((source, place) => (
        <SourceLine key={place} {...source} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
