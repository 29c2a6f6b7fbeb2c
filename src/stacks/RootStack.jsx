import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SetPasswordScreen } from '../screens/account/SetPasswordScreen';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { CelebrationScreen } from '../screens/history/CelebrationScreen';
import { LabelEditorScreen } from '../screens/labels/LabelEditorScreen';
import { PrintSheetScreen } from '../screens/labels/PrintSheetScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ImportScreen } from '../screens/settings/ImportScreen';
import { TabStack } from './TabStack';

const Stack = createNativeStackNavigator();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabStack} />
      <Stack.Screen name="LabelEditor" component={LabelEditorScreen} />
      <Stack.Screen name="PrintSheet" component={PrintSheetScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      <Stack.Screen
        name="Celebration"
        component={CelebrationScreen}
        options={{ animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
