import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, CONTENT_WIDTH, CRAMPED_TEXT_SCALE, space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';
import { ViewerNoticeContext } from '@/navigation/viewerNotice';
import { ConnectionStrip, NoticeStrip } from './Strips';
import { ScreenToast } from './OverlayHost';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { TextLimit } from './Text';

interface FrameProps extends HeaderProps {
  /** Pinned at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  testID?: string;
}

/** Header, offline strip and pinned footer around content that fills the rest, such as a map. */
export function ScreenFrame({
  footer,
  testID,
  children,
  ...header
}: FrameProps & { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNav();
  const viewerNotice = useContext(ViewerNoticeContext);
  const isTab = (navigation.getState().type as string) === 'tab';
  const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
  const bottomInset = isTab ? 0 : bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <View style={[styles.column, { paddingTop: top, paddingBottom: footer ? 0 : bottomInset }]}>
        <ScreenHeader {...header} onBack={isTab ? undefined : goBack} />
        <TextLimit value={CRAMPED_TEXT_SCALE}>
          {viewerNotice ? <NoticeStrip message={viewerNotice} /> : <ConnectionStrip />}
        </TextLimit>
        {children}
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset + space.md }]}>
            <TextLimit value={CRAMPED_TEXT_SCALE}>{footer}</TextLimit>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen whose content scrolls. */
export function Screen({ children, ...frame }: FrameProps & { children: ReactNode }): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <View style={styles.body}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <ScreenToast />
      </View>
    </ScreenFrame>
  );
}

interface ListProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: FlatListProps<Item>['renderItem'];
  /** Above the rows, scrolling with them. */
  children?: ReactNode;
  empty?: ReactElement;
}

/** A screen whose rows are virtualised, for lists that can grow long. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  children,
  empty,
  ...frame
}: ListProps<Item>): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <View style={styles.body}>
        <FlatList
          tabIndex={0}
          data={items}
          keyExtractor={keyOf}
          renderItem={renderItem}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.rows]}
          ListHeaderComponent={children ? <View style={styles.listHeader}>{children}</View> : null}
          ListEmptyComponent={empty}
        />
        <ScreenToast />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.section,
  },
  rows: { gap: space.sm },
  listHeader: { gap: space.md, paddingBottom: space.xs },
  footer: {
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
