import { getStateFromPath, useLinkTo } from '@react-navigation/native';
import type { Article } from '@sugarhouse/core/knowledge/article';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { linking } from '@/navigation/linking';

/** An article from a newer server may name a screen that this version lacks. */
export const opensHere = ({ path }: Article['link']): boolean =>
  getStateFromPath(path, linking.config) !== undefined;

export function ArticleLink({ link: { label, path } }: { link: Article['link'] }): ReactElement {
  const linkTo = useLinkTo();
  const icon = path.startsWith('/calculators/') ? Calculator : ArrowRight;
  return <Button label={label} icon={icon} onPress={() => linkTo(path)} />;
}
