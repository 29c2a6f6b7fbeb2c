import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Span, Text } from '../../../components/Text';
import { useAppState } from '../../../context/StoreContext';
import {
  GOAL_ML,
  NOMINAL_BOTTLE_OZ,
  convertFromMl,
} from '../../../domain/volumes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowLayout } from '../../../hooks/useLayout';
import { formatGoalPercentage } from '../../../localization/formatters';

export function TodayTotal() {
  const { t } = useTranslation();
  const { unit, formatVolume } = useFormatters();
  const { isShort } = useWindowLayout();
  const totalMl = useAppState(state => state.todayTotalMl);

  const bottleSize = t('units.volume', {
    value: unit === 'oz' ? NOMINAL_BOTTLE_OZ : GOAL_ML,
    unit,
  });
  const goalText = t('today.ofGoal', { bottleSize });
  const percentage = formatGoalPercentage(totalMl);
  const emptyText = totalMl === 0 && t('today.empty', { unit });
  return (
    <View
      accessible
      role="summary"
      aria-label={
        emptyText || `${formatVolume(totalMl)} ${goalText}, ${percentage}`
      }
      className={`items-center ${isShort ? '' : 'pt-2'}`}
    >
      <View className="flex-row items-baseline gap-1.5">
        <Text variant={isShort ? 'hero' : 'total'} weight="extrabold">
          {convertFromMl(totalMl, unit)}
        </Text>
        <Text variant="heading" color="textMuted" maxScale={1.3}>
          {unit}
        </Text>
      </View>
      <Text
        variant={isShort ? 'caption' : 'body'}
        color="textMuted"
        maxScale={1.5}
        className="text-center"
      >
        {emptyText || (
          <>
            {`${goalText} · `}
            <Span weight="bold" color="accent">
              {percentage}
            </Span>
          </>
        )}
      </Text>
    </View>
  );
}
