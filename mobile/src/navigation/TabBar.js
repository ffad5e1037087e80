import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { FootFade } from '../components/Gradients';
import { Icon } from '../components/Icon';
import { Badge } from '../components/Labels';
import { Logo } from '../components/Logo';
import { SettingsButton } from '../components/SettingsButton';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { commonText } from '../strings/common';
import { useTheme } from '../theme/ThemeProvider';
import { tabs } from './areas';

const FADE_HEIGHT = 92;

const useNoBadge = () => 0;

function TabButton({ tab: { title, icon, useBadge = useNoBadge }, current, className, onPress }) {
  const count = useBadge();
  const tone = current ? 'accentText' : 'textMuted';
  const fill = current ? 'border-accentLine bg-accentSoft' : 'border-transparent';
  return (
    <Tap
      role="tab"
      aria-selected={current}
      label={count ? commonText.unread(title, count) : title}
      className={`justify-center rounded-card border ${fill} ${className}`}
      onPress={onPress}
    >
      <View className="items-center gap-1 self-stretch">
        <Icon as={icon} size={22} tone={tone} />
        <Text
          size="micro"
          weight={current ? 'semibold' : 'medium'}
          tone={tone}
          lines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {!current && (
          <View className="absolute -top-2 left-1/2 ml-[3px] w-10 items-start">
            <Badge count={count} className="border-2 border-bar" />
          </View>
        )}
      </View>
    </Tap>
  );
}

/** The floating bar of a phone, or the rail of a wide screen. */
export function TabBar({ state, navigation, insets }) {
  const { wide } = useLayout();
  const { shadows } = useTheme();
  const currentRoute = state.routes[state.index];

  function open(route) {
    // The stack of the current tab hears this, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== currentRoute) navigation.navigate(route.name);
  }

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tab={tabs[index]}
      current={route === currentRoute}
      className={wide ? 'min-h-[60px] w-16' : 'min-h-[54px] flex-1'}
      onPress={() => open(route)}
    />
  ));

  if (wide) {
    return (
      <View
        className="ml-3 w-20 items-center gap-5 rounded-sheet border border-border bg-bar py-4"
        style={{ marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }}
      >
        <Logo size={42} />
        <View role="tablist" aria-label={commonText.sections} className="flex-1 gap-1.5">
          {buttons}
        </View>
        <SettingsButton
          onPress={() => navigation.navigate(currentRoute.name, { screen: 'Settings' })}
        />
      </View>
    );
  }

  const { name: firstScreen } = tabs[state.index];
  if ((getFocusedRouteNameFromRoute(currentRoute) ?? firstScreen) !== firstScreen) return null;
  const bottom = Math.max(insets.bottom, 12);
  return (
    <>
      <View
        className="pointer-events-none absolute inset-x-0 bottom-0"
        style={{ height: bottom + FADE_HEIGHT }}
      >
        <FootFade />
      </View>
      <View
        role="tablist"
        aria-label={commonText.sections}
        className="absolute inset-x-3 flex-row rounded-sheet border border-border bg-bar p-[5px]"
        style={{
          bottom,
          marginLeft: insets.left,
          marginRight: insets.right,
          boxShadow: shadows.floating,
        }}
      >
        {buttons}
      </View>
    </>
  );
}
