import { useSession } from '@sugarhouse/client/state/hooks';
import { useNumberField } from '@sugarhouse/client/state/useNumberField';
import { useProfile, useRecordStore } from '@sugarhouse/client/store/hooks';
import type { Profile } from '@sugarhouse/core/records/profile';
import { findDraftProblems, type Draft } from '@sugarhouse/core/records/record';
import { BRIX } from '@sugarhouse/core/units/measures';
import { useState, type ReactElement } from 'react';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import { RecordsLoading } from '@/components/ui/States';
import { NumberInput, TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNav } from '@/navigation/hooks';

const TITLE = 'Producer details';

function ProducerForm({ profile }: { profile: Draft<Profile> }): ReactElement {
  const navigation = useNav();
  const store = useRecordStore();
  // Only what was typed is held here, so a field left alone follows what sync brings meanwhile.
  const [typed, setTyped] = useState<Partial<Pick<Profile, 'producerName' | 'address'>>>({});
  const brix = useNumberField(profile.minimumSyrupBrix, BRIX);
  const [hasTried, setTried] = useState(false);
  const allowLeaving = useLeaveGuard(brix.isTouched || Object.keys(typed).length > 0);

  const draft = { ...profile, ...typed, ...(brix.isTouched && { minimumSyrupBrix: brix.value ?? 0 }) };
  const problems = findDraftProblems(draft);
  const problemOf = (name: keyof Profile): string | undefined =>
    hasTried ? problems.find(({ field }) => field === name)?.message : undefined;

  const save = useAction(async () => {
    setTried(true);
    if (problems.length > 0) return;
    await store.save([{ ...draft, producerName: draft.producerName.trim(), address: draft.address.trim() }]);
    allowLeaving();
    showToast({ message: 'Details saved' });
    navigation.goBack();
  });

  return (
    <Screen title={TITLE} footer={<Button label="Save" onPress={() => save.run()} busy={save.isBusy} />}>
      <Card form title="On labels and receipts">
        <TextField
          label="Producer name"
          hint="Your farm or business, as suppliers and buyers know it."
          autoCapitalize="words"
          value={draft.producerName}
          onChangeText={(producerName) => setTyped({ ...typed, producerName })}
          error={problemOf('producerName')}
        />
        <TextField
          label="Address"
          multiline
          autoComplete="street-address"
          value={draft.address}
          onChangeText={(address) => setTyped({ ...typed, address })}
          error={problemOf('address')}
        />
      </Card>
      <Card form title="Your syrup">
        <NumberInput
          label="Minimum syrup density"
          hint="66.0 in most places, 66.9 in Vermont. A lighter barrel gets a warning."
          field={{ ...brix, text: brix.isTouched ? brix.text : String(profile.minimumSyrupBrix) }}
          error={problemOf('minimumSyrupBrix')}
        />
      </Card>
    </Screen>
  );
}

export default function ProducerScreen(): ReactElement {
  const session = useSession();
  const profile = useProfile();
  if (session && profile) return <ProducerForm profile={profile} />;
  return (
    <Screen title={TITLE}>
      {session ? (
        <RecordsLoading />
      ) : (
        <SignInPrompt title="Sign in first" message="Your name and address are kept with your account." />
      )}
    </Screen>
  );
}
