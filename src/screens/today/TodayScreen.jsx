import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DrinkSheet } from '../../components/amounts/DrinkSheet';
import { Button, IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Span, Text } from '../../components/Text';
import { DRINK_BUTTON_HEIGHT } from '../../constants/layout';
import { useAppState } from '../../context/StoreContext';
import { useDrinkLogger } from '../../hooks/useDrinkLogger';
import { useFormatters } from '../../hooks/useFormatters';
import { useActionRunner } from '../../hooks/useTask';
import { StatusCard } from './components/StatusCard';
import { TodayBottle } from './components/TodayBottle';
import { TodayHeader } from './components/TodayHeader';
import { TodayTotal } from './components/TodayTotal';

function DrinkButtons({ onOpenSheet }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const serving = formatVolume(useAppState(state => state.settings.servingMl));
  const logDrink = useDrinkLogger();
  const runAction = useActionRunner();
  return (
    <View className="flex-row gap-3">
      <Button
        label={`${t('today.drink')} ${serving}`}
        icon="glass"
        height={DRINK_BUTTON_HEIGHT}
        layoutClassName="flex-1"
        onPress={() => runAction(logDrink)}
        onLongPress={onOpenSheet}
      >
        <Text
          variant="heading"
          color="onAccent"
          maxScale={1.15}
          className="shrink"
        >
          {t('today.drink')} <Span weight="regular">{serving}</Span>
        </Text>
      </Button>
      <IconButton
        icon="add"
        tone="accent"
        size={DRINK_BUTTON_HEIGHT}
        label={t('today.otherAmount')}
        onPress={onOpenSheet}
      />
    </View>
  );
}

export function TodayScreen() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      hasTabBar
      gradient="sky"
      footer={<DrinkButtons onOpenSheet={() => setIsSheetOpen(true)} />}
    >
      <View className="grow">
        <TodayHeader />
        <TodayTotal />
        <TodayBottle />
        <StatusCard />
      </View>
      {isSheetOpen && <DrinkSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
