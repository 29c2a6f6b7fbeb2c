import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccountChoiceSheet } from './components/AccountChoiceSheet';

/**
 * Returns `completeSignIn`, which takes a sign-in action's result and returns
 * to Settings, and the sheet to render while another account's records need a
 * decision first.
 */
export function useSignInCompletion(email) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const returnToSettings = () => navigation.popTo('Tabs');
  return {
    completeSignIn: result =>
      result === 'choiceRequired' ? setIsChoosing(true) : returnToSettings(),
    choiceSheet: isChoosing && (
      <AccountChoiceSheet email={email} onClose={returnToSettings} />
    ),
  };
}
