import { useSession } from '@sugarhouse/client/state/hooks';
import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trees from 'lucide-react-native/icons/trees';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInAgainBanner } from '@/components/account/SignInAgainBanner';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';

export default function MoreScreen(): ReactElement {
  const { navigate } = useNav();
  const session = useSession();
  return (
    <Screen title="More">
      <View style={styles.identity}>
        <Picture
          source={require('@/public/icon-192.png')}
          accessibilityLabel="The Sugarhouse icon"
          style={styles.logo}
        />
        <View style={styles.words}>
          <Text variant="heading" color={colors.onPrimary}>
            Sugarhouse
          </Text>
          <Text color={colors.onPrimaryMuted}>
            {session?.email ?? 'Guest: maps, calculators and answers need no account.'}
          </Text>
        </View>
      </View>
      <SignInAgainBanner />
      <Card title="Yours">
        <Row
          flat
          icon={UserRound}
          title="Account"
          subtitle={session ? 'Units, label details, devices' : 'Sign in, units'}
          onPress={() => navigate('Account')}
        />
        {session && (
          <Row
            flat
            icon={RefreshCw}
            title="Sync"
            subtitle="What is waiting to upload"
            onPress={() => navigate('Sync')}
          />
        )}
        {session && (
          <Row
            flat
            icon={FileSpreadsheet}
            title="Import past seasons"
            subtitle="From a spreadsheet"
            onPress={() => navigate('ImportSeasons')}
          />
        )}
      </Card>
      <Card title="Help">
        <Row
          flat
          icon={BookOpen}
          title="Knowledge"
          subtitle="Answers and how-to videos"
          onPress={() => navigate('Knowledge')}
        />
        <Row
          flat
          icon={Trees}
          title="Sample sugarbush"
          subtitle="A whole simulated operation"
          onPress={() => navigate('Sample')}
        />
        <Row
          flat
          icon={MessageSquare}
          title="Feedback"
          subtitle="Ask for a change"
          onPress={() => navigate('Feedback')}
        />
      </Card>
      <Text variant="caption" center>
        Version {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  logo: { width: 64, height: 64, borderRadius: radii.row },
  words: { flex: 1 },
});
