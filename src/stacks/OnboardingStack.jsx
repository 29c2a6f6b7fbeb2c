import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';
import { useAppState } from '../context/StoreContext';
import { DayWindowStep } from '../screens/onboarding/DayWindowStep';
import { IntroScreen } from '../screens/onboarding/IntroScreen';
import { PermissionStep } from '../screens/onboarding/PermissionStep';
import { ServingStep } from '../screens/onboarding/ServingStep';
import { UnitStep } from '../screens/onboarding/UnitStep';

const Stack = createNativeStackNavigator();

/** The steps share one form, which the last step saves. */
export function OnboardingStack() {
  const { unit, dayStart, dayEnd, servingMl } = useAppState(
    state => state.settings,
  );
  const form = useForm({
    defaultValues: { unit, dayWindow: { dayStart, dayEnd }, servingMl },
  });
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="Intro"
          component={IntroScreen}
          initialParams={{ cardIndex: 0 }}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Unit" component={UnitStep} />
        <Stack.Screen name="DayWindow" component={DayWindowStep} />
        <Stack.Screen name="Serving" component={ServingStep} />
        <Stack.Screen name="Permission" component={PermissionStep} />
      </Stack.Navigator>
    </FormProvider>
  );
}
