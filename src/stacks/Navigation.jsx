import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SnackbarHost } from '../components/Snackbar';
import {
  BLOCK_GAP,
  BUTTON_HEIGHT,
  DRINK_BUTTON_HEIGHT,
  STATUS_CARD_HEIGHT,
} from '../constants/layout';
import { useAppState } from '../context/StoreContext';
import { useTheme } from '../context/ThemeContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useWindowLayout } from '../hooks/useLayout';
import { selectIsCelebrationDue } from '../store/historySlice';
import { OnboardingStack } from './OnboardingStack';
import { RootStack } from './RootStack';

// Lets the bottle drain before the celebration covers it.
const CELEBRATION_DELAY_MS = 900;

// The snackbar stays above the main button of these tabs.
const BUTTON_CLEARANCE_BY_ROUTE = {
  Today: DRINK_BUTTON_HEIGHT + BLOCK_GAP,
  Labels: BUTTON_HEIGHT + BLOCK_GAP,
};

/** Navigates in response to the store: a tapped reminder, the 66th day. */
function useStoreNavigation(navigationRef, isOnboarded) {
  const reminderPressCount = useAppState(state => state.reminderPressCount);
  const isCelebrationDue = useAppState(
    state => state.isForeground && selectIsCelebrationDue(state),
  );

  useEffect(() => {
    if (isOnboarded && reminderPressCount > 0 && navigationRef.isReady()) {
      navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  }, [isOnboarded, navigationRef, reminderPressCount]);

  useEffect(() => {
    const timeoutId = isCelebrationDue
      ? setTimeout(
          () => navigationRef.navigate('Celebration'),
          CELEBRATION_DELAY_MS,
        )
      : null;
    return () => clearTimeout(timeoutId);
  }, [isCelebrationDue, navigationRef]);
}

export function Navigation() {
  const { name, palette } = useTheme();
  const { tabBarClearance } = useWindowLayout();
  const navigationRef = useNavigationContainerRef();
  const isOnboarded = useAppState(state => state.preferences.isOnboarded);
  const [routeName, setRouteName] = useState('Today');
  useAppLifecycle();
  useStoreNavigation(navigationRef, isOnboarded);

  const theme = {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        onStateChange={() =>
          setRouteName(navigationRef.getCurrentRoute()?.name)
        }
      >
        {isOnboarded ? <RootStack /> : <OnboardingStack />}
      </NavigationContainer>
      <SnackbarHost
        bottomOffset={
          tabBarClearance + (BUTTON_CLEARANCE_BY_ROUTE[routeName] ?? 0)
        }
        minHeight={routeName === 'Today' ? STATUS_CARD_HEIGHT : BUTTON_HEIGHT}
      />
    </>
  );
}
