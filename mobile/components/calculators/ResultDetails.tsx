import type { Picture } from '@sugarhouse/core/calculators/pictures';
import type { Result } from '@sugarhouse/core/calculators/run';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { Disclosure } from './Disclosure';
import { ScaleView } from './ScaleView';
import { TableView } from './TableView';
import { TankView } from './TankView';

function PictureView({ picture }: { picture: Picture }): ReactElement {
  switch (picture.kind) {
    case 'scale':
      return <ScaleView {...picture} />;
    case 'table':
      return <TableView {...picture} />;
    case 'tank':
      return <TankView {...picture} />;
  }
}

export function ResultDetails({ result: { cautions, pictures, details } }: { result: Result }): ReactElement {
  return (
    <>
      {cautions.map((caution) => (
        <Banner key={caution} tone="warning" message={caution} />
      ))}
      {pictures.length + details.length > 0 && (
        <Card testID="details">
          {pictures.map((picture, index) => (
            <PictureView key={index} picture={picture} />
          ))}
          {details.map(({ name, label, text }) => (
            <Fact key={name} label={label} value={text} />
          ))}
        </Card>
      )}
    </>
  );
}

export function Working({ steps }: { steps: Result['working'] }): ReactElement {
  return (
    <Disclosure title="Show the working">
      {steps.map(([step, arithmetic]) => (
        <View accessible key={step}>
          <Text variant="label">{step}</Text>
          <Text selectable>{arithmetic}</Text>
        </View>
      ))}
    </Disclosure>
  );
}
