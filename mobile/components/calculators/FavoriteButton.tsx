import { useFavorites } from '@sugarhouse/client/calculators/useFavorites';
import type { Calculator } from '@sugarhouse/core/calculators/declaration';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { colors, type Icon } from '@/constants/theme';

const FilledStar: Icon = (props) => <Star {...props} fill={props.color} />;

export function FavoriteButton({ calculator: { id, title } }: { calculator: Calculator }): ReactElement {
  const [favorites, toggle] = useFavorites();
  const isFavorite = favorites.includes(id);
  return (
    <IconButton
      icon={isFavorite ? FilledStar : Star}
      label={isFavorite ? `Remove ${title} from favorites` : `Add ${title} to favorites`}
      look="quiet"
      color={isFavorite ? colors.syrup : colors.muted}
      onPress={() => toggle(id)}
    />
  );
}
