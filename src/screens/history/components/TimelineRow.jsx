import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AMOUNT_PRESETS } from '../../../components/amounts/amountPresets';
import { IconButton } from '../../../components/Button';
import { IconTile } from '../../../components/Icon';
import { showSnackbar } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { useActions, useAppState } from '../../../context/StoreContext';
import { getTimeOfDay } from '../../../domain/timestamps';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowLayout } from '../../../hooks/useLayout';
import { useActionRunner } from '../../../hooks/useTask';

const TIME_WIDTHS = { '24h': 44, '12h': 70 };

function getAmountIcon(amountMl) {
  return (
    AMOUNT_PRESETS.ml.find(preset => amountMl <= preset.amountMl)?.icon ??
    'bottle'
  );
}

export function TimelineRow({ entry, isFirst, isLast, onEdit }) {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatters();
  const { prefersStacking } = useWindowLayout();
  const clockFormat = useAppState(state => state.preferences.clockFormat);
  const { deleteDrink, restoreDrink } = useActions();
  const runAction = useActionRunner();
  const drink = {
    volume: formatVolume(entry.amountMl),
    time: formatTime(getTimeOfDay(entry.takenAt)),
  };

  function deleteWithUndo() {
    deleteDrink(entry.id);
    showSnackbar({
      message: t('history.deleted', drink),
      onUndo: () => runAction(() => restoreDrink(entry)),
    });
  }

  const timeText = (
    <Text
      color="textMuted"
      maxScale={1.4}
      style={!prefersStacking && { minWidth: TIME_WIDTHS[clockFormat] }}
    >
      {drink.time}
    </Text>
  );
  return (
    <View className="-mr-2 min-h-14 flex-row items-center gap-3">
      {!prefersStacking && timeText}
      <View className="items-center self-stretch">
        <View className={`w-0.5 flex-1 ${isFirst ? '' : 'bg-bottleStroke'}`} />
        <IconTile name={getAmountIcon(entry.amountMl)} size={38} isRound />
        <View className={`w-0.5 flex-1 ${isLast ? '' : 'bg-bottleStroke'}`} />
      </View>
      <View className="flex-1 py-1.5">
        <Text variant="large" weight="bold" maxScale={1.4}>
          {drink.volume}
        </Text>
        {prefersStacking && timeText}
      </View>
      <View className="flex-row">
        <IconButton
          icon="edit"
          label={t('history.edit', drink)}
          onPress={onEdit}
        />
        <IconButton
          icon="delete"
          label={t('history.delete', drink)}
          onPress={() => runAction(deleteWithUndo)}
        />
      </View>
    </View>
  );
}
