import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { FailedReadsNotice } from './failed-reads';
import { Bar, Column, Page, Row } from './layout';
import { Scroller } from './scroller';
import { Text } from './text';
import { BAR_GROWTH, MostGrowthContext, space, themedStyles, useIsShort } from './theme';

/** A screen opened by a link has nothing behind it, so back leads home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const IsFramedContext = createContext(false);

interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays in view above the keyboard. It holds the screen's main action. */
  footer?: ReactNode;
  /** Turn it off when the child scrolls by itself, as a `VirtualList` does. */
  scroll?: boolean;
  /** A tab bar below already keeps clear of the home bar. */
  isAboveTabs?: boolean;
  children: ReactNode;
}

export function ScreenFrame({
  header,
  footer,
  scroll = true,
  isAboveTabs,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isShort = useIsShort();
  const isFooterFixed = !isShort || !scroll;
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isAboveTabs ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.fill, safeArea]}>
        <Page>
          <Bar>{header}</Bar>
        </Page>
        <FailedReadsNotice />
        <View style={styles.fill}>
          <IsFramedContext value>
            {scroll ? (
              <Scroller>
                <Page gap="xl" style={styles.content}>
                  {children}
                  {footer && !isFooterFixed ? <Column gap="sm">{footer}</Column> : null}
                </Page>
              </Scroller>
            ) : (
              children
            )}
          </IsFramedContext>
        </View>
        {footer && isFooterFixed ? (
          <View style={styles.footer}>
            <MostGrowthContext value={isShort ? BAR_GROWTH : undefined}>
              <Page gap="sm">{footer}</Page>
            </MostGrowthContext>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export interface ScreenProps extends Omit<ScreenFrameProps, 'header' | 'isAboveTabs'> {
  title: string;
  /** Icon buttons at the end of the title's row. */
  actions?: ReactNode;
}

/** A screen above the tabs, with a way back. */
export function Screen({ title, actions, ...frame }: ScreenProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const header = (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={ArrowLeft} label={t`Back`} onPress={goBack} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
  );
  return <ScreenFrame header={header} {...frame} />;
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  fill: { flex: 1, minWidth: 0 },
  title: { flex: 1, minWidth: 0, marginRight: space.xs },
  header: { minHeight: 60, paddingVertical: space.xs, marginHorizontal: -space.md },
  content: { paddingTop: space.sm, paddingBottom: 3 * space.xxl },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
