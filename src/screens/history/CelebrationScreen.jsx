import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { Button } from '../../components/Button';
import { DropGrid } from '../../components/DropGrid';
import { Icon } from '../../components/Icon';
import { PopIn } from '../../components/PopIn';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useActions, useAppState } from '../../context/StoreContext';
import { HABIT_DAY_GOAL } from '../../domain/habit';
import { useWindowLayout } from '../../hooks/useLayout';
import { useActionRunner } from '../../hooks/useTask';
import { selectIsCelebrationDue } from '../../store/historySlice';
import { Confetti } from './components/Confetti';

const ML_PER_LITRE = 1000;

export function CelebrationScreen({ navigation }) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const { updatePreferences, readLifetimeTotalMl } = useActions();
  const isDue = useAppState(selectIsCelebrationDue);
  const runAction = useActionRunner();
  const [litres] = useState(() =>
    Math.floor(readLifetimeTotalMl() / ML_PER_LITRE),
  );

  // Leaving by any route counts as seen. An Undo of the drink closes the screen
  // instead, and keeps the celebration for the real 66th day.
  useEffect(() => {
    if (!isDue && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDue, navigation]);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isDue) {
          runAction(() => updatePreferences({ celebrationStatus: 'shown' }));
        }
      }),
    [isDue, navigation, runAction, updatePreferences],
  );

  const footer = (
    <Button
      variant="celebration"
      label={t('history.celebration.dismiss')}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Screen gradient="celebration" footer={footer}>
      <StatusBar barStyle="light-content" />
      <Confetti />
      <View className="grow items-center justify-center gap-3">
        <PopIn>
          <View
            className={`rounded-full bg-celebrationOverlay ${isShort ? 'p-3' : 'mb-5 p-5'}`}
          >
            <View
              className={`rounded-full bg-onCelebration ${isShort ? 'p-5' : 'p-7'}`}
            >
              <Icon name="trophy" size={isShort ? 36 : 56} color="reward" />
            </View>
          </View>
        </PopIn>
        <Text
          variant="hero"
          color="onCelebration"
          isHeading
          className="text-center"
        >
          {t('history.celebration.title')}
        </Text>
        <Text variant="large" color="onCelebration" className="text-center">
          {t('history.celebration.message', { litres })}
        </Text>
        <View className="mt-2 w-full rounded-card bg-celebrationOverlay p-4">
          <DropGrid filledCount={HABIT_DAY_GOAL} filledColor="waterTop" />
        </View>
      </View>
    </Screen>
  );
}
