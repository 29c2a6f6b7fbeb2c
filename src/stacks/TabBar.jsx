import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { BackgroundFade } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TAB_BAR_HEIGHT } from '../constants/layout';
import { usePalette } from '../context/ThemeContext';
import { useWindowLayout } from '../hooks/useLayout';

// VoiceOver has no trait for the tab role.
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const TABS = {
  Today: { icon: 'drop', titleKey: 'today.title' },
  Labels: { icon: 'labels', titleKey: 'labels.title' },
  History: { icon: 'history', titleKey: 'history.title' },
  Settings: { icon: 'settings', titleKey: 'settings.title' },
};

export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { bottomInset } = useWindowLayout();
  const boxShadow = `0 6px 24px 2px ${usePalette().shadow}`;

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-4"
      style={{ paddingBottom: bottomInset }}
    >
      <BackgroundFade />
      <View
        role="tablist"
        className="w-full max-w-[528px] flex-row items-center self-center rounded-full border border-border bg-surface px-[5px]"
        style={{ height: TAB_BAR_HEIGHT, boxShadow }}
      >
        {state.routes.map((route, index) => {
          const { icon, titleKey } = TABS[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              label={t(titleKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              layoutClassName="flex-1"
              className={`h-14 items-center justify-center gap-0.5 rounded-full ${isSelected ? 'bg-accentTint' : ''}`}
            >
              <Icon name={icon} size={19} color={color} />
              <Text
                variant="micro"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
              >
                {t(titleKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
