import { useIsOnline } from '@sugarhouse/client/state/hooks';
import { ChartColumn, ClipboardList, CloudOff, FileSpreadsheet, Map } from 'lucide-react';
import type { ReactElement } from 'react';
import { Mark } from '@/components/layout/Mark';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSignIn } from '@/hooks/useSignIn';

const USES = [
  { icon: Map, text: 'Lay out mainlines on a large map' },
  { icon: ClipboardList, text: 'Price and print the order' },
  { icon: ChartColumn, text: 'Go over the season and what you owe' },
  { icon: FileSpreadsheet, text: 'Bring in past years’ spreadsheets' },
];

export default function SignInPage(): ReactElement {
  const signIn = useSignIn();
  const isOnline = useIsOnline();
  return (
    <main className="grid min-h-dvh place-items-center p-4">
      <title>Sign in · Sugarhouse planner</title>
      <div className="grid w-full max-w-4xl overflow-hidden rounded-sheet bg-card shadow-xl md:grid-cols-2">
        <div className="bg-linear-to-b from-primary to-primary-deep p-8 text-on-primary md:p-12">
          <Mark className="-ml-3 size-20" />
          <h1 className="mt-3 font-title text-3xl font-bold">Sugarhouse planner</h1>
          <ul className="mt-6 space-y-4 text-base text-on-primary-muted">
            {USES.map(({ icon: Icon, text }) => (
              <li key={text} className="flex items-center gap-3">
                <Icon size={20} className="shrink-0 text-accent" />
                {text}
              </li>
            ))}
          </ul>
        </div>
        <div className="flex flex-col justify-center gap-4 p-8 md:p-12">
          <h2 className="text-2xl font-bold">Sign in</h2>
          <p className="text-muted">
            Use the same account as on your phone. Your maps and log stay in step on both.
          </p>
          {!isOnline && <Banner tone="warning" icon={CloudOff} message="Signing in needs a connection." />}
          <Button label="Sign in" busy={signIn.isBusy} onClick={() => signIn.run('sign-in')} />
          <Button label="Create a free account" look="outline" onClick={() => signIn.run('create')} />
          <a href="/" className="link my-0 self-center">
            Open the app without an account
          </a>
        </div>
      </div>
    </main>
  );
}
