import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ParamList, RouteName } from './routes';

export type Navigation = NativeStackNavigationProp<ParamList>;

export const useNav = (): Navigation => useNavigation<Navigation>();

/** This screen's params; an empty object if it was opened with none. */
export const useParams = <Name extends RouteName>(): NonNullable<ParamList[Name]> =>
  (useRoute().params ?? {}) as NonNullable<ParamList[Name]>;
