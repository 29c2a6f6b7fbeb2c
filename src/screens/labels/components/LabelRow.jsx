import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { Span, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useActions } from '../../../context/StoreContext';
import { getGoalPercentage } from '../../../domain/volumes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowLayout } from '../../../hooks/useLayout';
import { useActionRunner } from '../../../hooks/useTask';
import { ReminderToggle } from './ReminderToggle';

function LevelGauge({ remainingMl }) {
  return (
    <View className="h-9 w-5 justify-end overflow-hidden rounded-md border-[1.5px] border-bottleStroke bg-bottleFill">
      <View style={{ height: `${getGoalPercentage(remainingMl)}%` }}>
        <Gradient colors={['waterTop', 'waterBottom']} />
      </View>
    </View>
  );
}

/** A label that is not active is flagged, and has no reminder to switch. */
export function LabelRow({ label, isNext, isActive, onPress }) {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatters();
  const { isNarrow, hasLargeText } = useWindowLayout();
  const { setLabelReminder } = useActions();
  const runAction = useActionRunner();

  const time = formatTime(label.time);
  const target = label.isOutsideWindow
    ? ''
    : ` · ${t('labels.volumeLeft', { volume: formatVolume(label.targetRemainingMl) })}`;
  const flagKey = label.isOutsideWindow
    ? 'labels.outsideWindow'
    : 'labels.overLimit';
  const detail = isActive
    ? t('labels.quotes', { style: t(`labels.quoteStyles.${label.quoteStyle}`) })
    : t(flagKey);

  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        label={`${time}${target}, ${detail}${isNext ? `, ${t('labels.next')}` : ''}`}
        accessibilityHint={t('labels.editHint')}
        onPress={onPress}
        layoutClassName="flex-1"
        className="min-h-[66px] flex-row items-center gap-3.5 py-2"
      >
        {isActive ? (
          <LevelGauge remainingMl={label.targetRemainingMl} />
        ) : (
          <Icon name="warning" size={20} color="reward" />
        )}
        <View className="flex-1">
          <Text variant={isNarrow ? 'body' : 'large'} maxScale={1.6}>
            <Span weight="bold">{time}</Span>
            {hasLargeText ? target.replace('· ', '·\n') : target}
          </Text>
          <Text
            variant="caption"
            color={isActive ? 'textMuted' : 'rewardText'}
            maxScale={1.6}
          >
            {detail}
            {isNext && ' · '}
            {isNext && (
              <Span weight="bold" color="accent">
                {t('labels.next')}
              </Span>
            )}
          </Text>
        </View>
        {!isActive && <Icon name="next" size={13} color="textMuted" />}
      </Touchable>
      {isActive && (
        <ReminderToggle
          label={t('labels.reminderAt', { time })}
          isOn={label.reminderOn}
          onChange={isOn => runAction(() => setLabelReminder(label.id, isOn))}
        />
      )}
    </View>
  );
}
