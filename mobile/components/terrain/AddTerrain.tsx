import { useSession, useUnits } from '@sugarhouse/client/state/hooks';
import { needsHeightUnit } from '@sugarhouse/client/terrain/upload';
import {
  useRemoveTerrainFile,
  useTerrainFiles,
  useTerrainUpload,
} from '@sugarhouse/client/terrain/useTerrainFiles';
import { describeTerrainFile, TERRAIN_SOURCES } from '@sugarhouse/client/terrain/wording';
import type { TerrainFile } from '@sugarhouse/core/terrain/coverage';
import Mountain from 'lucide-react-native/icons/mountain';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { confirm } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useSignIn } from '@/hooks/useSignIn';
import { pickFile } from '@/services/pickFile';
import { Working } from './Working';

function FileRow({ file }: { file: TerrainFile }): ReactElement {
  const { mutateAsync } = useRemoveTerrainFile();
  const remove = useAction(async () => {
    const question = { title: `Remove ${file.name}?`, message: 'Lines keep the heights that they have.' };
    if (file.status === 'failed' || (await confirm({ ...question, confirmLabel: 'Remove', danger: true }))) {
      await mutateAsync(file.id);
    }
  });
  return (
    <Row
      flat
      icon={Mountain}
      tone={file.status === 'failed' ? 'danger' : 'primary'}
      title={file.name}
      subtitle={describeTerrainFile(file, useUnits())}
      action={<IconButton icon={Trash} look="quiet" label={`Remove ${file.name}`} onPress={remove.run} />}
    />
  );
}

function Uploader({ isFirst }: { isFirst: boolean }): ReactElement {
  const { upload, progress, cancel } = useTerrainUpload();
  const choose = useAction(async () => {
    const file = await pickFile();
    if (file) upload.mutate(file);
  });
  if (upload.isPending) {
    const label = `${progress.stage === 'sending' ? 'Sending' : 'Reading'} ${upload.variables.name}`;
    return <Working label={label} fraction={progress.fraction} onStop={cancel} />;
  }
  const unanswered = needsHeightUnit(upload.error) ? upload.variables : undefined;
  return (
    <>
      {upload.error && <Banner tone={unanswered ? 'warning' : 'danger'} message={upload.error.message} />}
      {upload.data && isFirst && (
        <Banner tone="warning" message={`${upload.data.name} was added, but it covers another place.`} />
      )}
      {unanswered && (
        <ButtonRow>
          <Button
            grow={1}
            label="Feet"
            onPress={() => upload.mutate({ ...unanswered, heightUnit: 'feet' })}
          />
          <Button
            grow={1}
            label="Metres"
            onPress={() => upload.mutate({ ...unanswered, heightUnit: 'metres' })}
          />
        </ButtonRow>
      )}
      <Button
        label="Choose a GeoTIFF"
        icon={Upload}
        look={isFirst && !unanswered ? 'primary' : 'outline'}
        busy={choose.isBusy}
        onPress={choose.run}
      />
    </>
  );
}

/** How to get an elevation file, and the account's own. `isFirst` when the place in view has none. */
export function AddTerrain({ isFirst }: { isFirst: boolean }): ReactElement {
  const isSignedIn = useSession() !== null;
  const { signIn, isBusy } = useSignIn();
  const files = useTerrainFiles().data?.filter(({ owner }) => owner === 'account') ?? [];
  return (
    <View style={{ gap: space.sm }}>
      <Text variant="section">{isFirst ? 'Add terrain for your woods' : 'Your terrain files'}</Text>
      <Text variant={isFirst ? 'body' : 'caption'}>
        Shading, contours and grades come from a bare-earth elevation file (GeoTIFF). Yours are private to
        your account.
      </Text>
      {isFirst &&
        TERRAIN_SOURCES.map(({ region, where }) => (
          <View key={region}>
            <Text variant="strong">Free in {region}</Text>
            <Text variant="caption" selectable>
              {where}
            </Text>
          </View>
        ))}
      {files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
      {isSignedIn ? (
        <Uploader isFirst={isFirst} />
      ) : (
        <Button
          label="Sign in to add terrain"
          look={isFirst ? 'primary' : 'outline'}
          busy={isBusy}
          onPress={signIn}
        />
      )}
      {isFirst && (
        <Text variant="caption">
          Whoever runs this server can add terrain for everyone with “sugarhouse terrain add FILE”. Until then
          you can draw lines and type the heights of their ends.
        </Text>
      )}
    </View>
  );
}
