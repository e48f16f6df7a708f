import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Boundary } from './crash/Boundary';
import { UnsavedWork, UnsavedWorkContext, type TypedText } from './crash/unsavedWork';
import { Card } from './ui/Card';
import { Screen } from './ui/Screen';
import { ErrorState } from './ui/States';
import { Text } from './ui/Text';

function CrashedScreen({ texts, onRetry }: { texts: TypedText[]; onRetry: () => void }): ReactElement {
  return (
    <Screen title="Sugarhouse">
      <ErrorState
        title="This screen stopped working"
        message="Your saved records are safe, and the rest of the app still works."
        onRetry={onRetry}
      />
      {texts.length > 0 && (
        <Card form title="What the form held">
          {texts.map(({ label, text }, index) => (
            <View key={index}>
              <Text variant="label">{label}</Text>
              <Text selectable>{text}</Text>
            </View>
          ))}
        </Card>
      )}
    </Screen>
  );
}

/** Keeps a crash inside its screen. The others stay as they were, and what was typed in this one is rescued. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const [work] = useState(() => new UnsavedWork());
  const [texts, setTexts] = useState<TypedText[]>([]);
  return (
    <UnsavedWorkContext value={work}>
      <Boundary
        onCrash={() => setTexts(work.rescue())}
        fallback={(retry) => <CrashedScreen texts={texts} onRetry={retry} />}
      >
        {children}
      </Boundary>
    </UnsavedWorkContext>
  );
}
