import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

export type TabParams = {
  Map: undefined;
  Log: undefined;
  Calculators: undefined;
  Monitor: undefined;
  More: undefined;
};

/** Each feature adds its screens from its own `routes.ts`. Params are strings, since they live in the address. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** The log's home inside a read-only stack. */
  ViewedLog: undefined;
}

export type RouteName = keyof RouteParams;
export type ParamList = { [Name in RouteName]: RouteParams[Name] };

export interface Route {
  name: RouteName;
  /** Such as `suppliers/:supplierId`. */
  path: string;
  load: () => Promise<{ default: ComponentType }>;
  /**
   * `too`: the screen also opens inside a read-only stack, on the sample or a shared map.
   * `host`: the screen renders a `ReadOnlyStack`, whose screens take their addresses under this one.
   */
  readOnly?: 'too' | 'host';
}
