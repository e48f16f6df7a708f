import type { LinkingOptions } from '@react-navigation/native';
import { NATIVE_REDIRECT_URI } from '@sugarhouse/core/accounts/oauth';
import type { ParamList } from './routes';
import { READ_ONLY_SCREENS, SCREENS } from './screens';

const readOnlyStack = {
  initialRouteName: 'Start',
  screens: { Start: '', ...Object.fromEntries(READ_ONLY_SCREENS.map(({ name, path }) => [name, path])) },
};

export const linking: LinkingOptions<ParamList> = {
  prefixes: ['sugarhouse://'],
  filter: (url) => !url.startsWith(NATIVE_REDIRECT_URI),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Map: 'maps', Log: 'log', Calculators: 'calculators', Monitor: 'monitor', More: 'more' },
      },
      ...Object.fromEntries(
        SCREENS.map(({ name, path, readOnly }) => [
          name,
          readOnly === 'host' ? { path, ...readOnlyStack } : path,
        ]),
      ),
    },
  },
};
