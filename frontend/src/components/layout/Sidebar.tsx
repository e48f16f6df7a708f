import { askAndSignOut } from '@sugarhouse/client/session/askAndSignOut';
import { usePreference, useRuntime } from '@sugarhouse/client/state/hooks';
import type { Session } from '@sugarhouse/core/accounts/session';
import {
  Barrel,
  ChartColumn,
  Droplets,
  FileSpreadsheet,
  LogOut,
  Map,
  Mountain,
  PanelLeftClose,
  PanelLeftOpen,
  Users,
} from 'lucide-react';
import { Fragment, type ReactElement } from 'react';
import { NavLink, useMatch } from 'react-router-dom';
import { ask } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { terrainDevice } from '@/session/runtime';
import { Mark } from './Mark';

const GROUPS = {
  Woods: [
    { to: '/maps', label: 'Maps', icon: Map },
    { to: '/terrain', label: 'Terrain', icon: Mountain },
  ],
  Sugarhouse: [
    { to: '/season', label: 'Season', icon: ChartColumn },
    { to: '/loads', label: 'Loads', icon: Droplets },
    { to: '/suppliers', label: 'Suppliers', icon: Users },
    { to: '/barrels', label: 'Barrels', icon: Barrel },
    { to: '/import', label: 'Import', icon: FileSpreadsheet },
  ],
};

// The sidebar's own width decides its layout: labels under icons on the rail, and beside them when wide.
const ITEM =
  'relative flex min-h-13 min-w-14 shrink-0 max-sm:grow max-sm:px-1 flex-col items-center justify-center gap-0.5 rounded-control text-xs font-semibold text-on-primary-muted hover:bg-on-primary/10 hover:text-on-primary sm:@[200px]:min-h-12 sm:@[200px]:flex-row sm:@[200px]:justify-start sm:@[200px]:gap-3 sm:@[200px]:px-4 sm:@[200px]:text-sm';
const ACTIVE =
  'bg-on-primary/15 text-on-primary! before:absolute before:inset-y-2.5 before:left-0 before:w-1 before:rounded-r before:bg-accent max-sm:before:hidden';
const WIDE_ONLY = 'hidden sm:@[200px]:block';

export function Sidebar({ session }: { session: Session }): ReactElement {
  const runtime = useRuntime();
  const [isCollapsed, setCollapsed] = usePreference('sidebar-collapsed', false);
  // An open map needs the room.
  const isOnMap = useMatch('/maps/:mapId/*') !== null;
  const signOut = useAction(() =>
    askAndSignOut(runtime, session.accountId, ask, () => terrainDevice.cache.clear()),
  );
  const Toggle = isCollapsed ? PanelLeftOpen : PanelLeftClose;
  return (
    <nav
      aria-label="Planner"
      className={`on-green @container shrink-0 bg-linear-to-b from-primary to-primary-deep max-sm:order-last sm:w-20 ${isCollapsed || isOnMap ? '' : 'lg:w-65'}`}
    >
      <div className="flex h-full overflow-auto p-1 sm:flex-col sm:gap-1 sm:p-2 sm:pt-0 sm:@[200px]:px-3">
        <div className="flex h-17 shrink-0 items-center gap-2 px-2 max-sm:hidden">
          <Mark className="size-12" />
          <p className={`${WIDE_ONLY} text-lg leading-5 font-bold text-on-primary`}>
            Sugarhouse{' '}
            <span className="block text-xs font-semibold text-on-primary-muted">Desktop planner</span>
          </p>
        </div>
        {Object.entries(GROUPS).map(([group, links]) => (
          <Fragment key={group}>
            <p
              className={`${WIDE_ONLY} px-4 pt-4 pb-1 text-xs font-bold tracking-widest text-on-primary-muted uppercase`}
            >
              {group}
            </p>
            {links.map(({ to, label, icon: Icon }) => (
              <NavLink key={to} to={to} className={({ isActive }) => `${ITEM} ${isActive ? ACTIVE : ''}`}>
                <Icon size={20} />
                {label}
              </NavLink>
            ))}
          </Fragment>
        ))}
        <div className="sm:flex-1" />
        {!isOnMap && (
          <button
            type="button"
            onClick={() => setCollapsed(!isCollapsed)}
            className={`${ITEM} max-lg:hidden`}
          >
            <Toggle size={20} />
            {isCollapsed ? 'Expand' : 'Collapse'}
          </button>
        )}
        <button type="button" title={session.email} onClick={() => signOut.run()} className={ITEM}>
          <LogOut size={20} />
          Sign out
        </button>
        <p
          className={`${WIDE_ONLY} shrink-0 truncate border-t border-on-primary/10 px-4 py-3 text-xs text-on-primary-muted`}
        >
          {session.email}
        </p>
      </div>
    </nav>
  );
}
