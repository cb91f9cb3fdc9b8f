import { useLingui } from '@lingui/react/macro';
import { router, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import {
  Bar,
  BAR_GROWTH,
  Column,
  Icon,
  RouteMark,
  scalable,
  size,
  space,
  Text,
  themedStyles,
  Touchable,
  useIsWide,
} from '../../ui';

// A browser would otherwise let the Tab key wander through the tabs that are out of view.
enableScreens();

function useDestinations() {
  const { t } = useLingui();
  const destinations = [
    { href: '/', label: t`Home`, icon: House },
    { href: '/trips', label: t`Trips`, icon: Route },
    { href: '/transactions', label: t`Transactions`, icon: ReceiptText },
    { href: '/analyze', label: t`Analyze`, icon: ChartColumn },
    { href: '/more', label: t`More`, icon: Ellipsis },
  ];
  // A tab stays marked while the screens that were opened from it are in view.
  const pathname = usePathname();
  const [marked, setMarked] = useState(pathname);
  if (marked !== pathname && destinations.some(({ href }) => href === pathname))
    setMarked(pathname);

  return destinations.map(({ href, ...destination }) => ({
    ...destination,
    isCurrent: href === marked,
    open: () => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href)),
  }));
}

/** The five tabs, along the bottom of a phone or down the side of a wide window. */
function TabList({ isSide, style }: { isSide?: boolean } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={style}>
      {useDestinations().map(({ label, icon, isCurrent, open }) => {
        const tone = isCurrent ? 'accent' : 'muted';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isCurrent}
            onPress={open}
            style={[isSide ? styles.link : styles.tab, isCurrent && styles.current]}
          >
            <Icon icon={icon} tone={tone} />
            <Text
              variant={isSide ? 'strong' : 'caption'}
              tone={tone}
              numberOfLines={1}
              style={!isSide && styles.tabLabel}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={() =>
        !isWide && (
          <Bar>
            <TabList style={[styles.tabBar, { paddingBottom: bottom }]} />
          </Bar>
        )
      }
    />
  );
}

export function Sidebar() {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  return (
    <Column gap="xl" style={[styles.sidebar, { paddingTop: top + space.xl, marginLeft: left }]}>
      <Bar>
        <Column gap="md" style={styles.brand}>
          <RouteMark width={77} />
          <Text variant="heading">Mileage Bookkeeping</Text>
        </Column>
        <TabList isSide />
      </Bar>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: 60,
    marginTop: -1,
    borderRadius: 0,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  tabLabel: { fontSize: scalable(12, BAR_GROWTH) },
  current: { borderColor: colors.accent },
  sidebar: { width: size.sidebar, borderRightWidth: 1, borderColor: colors.hairline },
  brand: { paddingHorizontal: space.xl },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.margin,
    borderRadius: 0,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
}));
