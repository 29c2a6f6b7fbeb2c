import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip, ChipButton } from '../../../components/Chip';
import { Icon, IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { STATUS_CARD_HEIGHT } from '../../../constants/layout';
import { useActions, useAppState } from '../../../context/StoreContext';
import { convertTimeToMinutes } from '../../../domain/dates';
import { HABIT_DAY_GOAL } from '../../../domain/habit';
import {
  findNextLabel,
  getActiveLabels,
  getMlToTarget,
  isOnTrack,
} from '../../../domain/labels';
import {
  getExcessMl,
  getRemainingMl,
  isGoalMet,
  isShortOfNominalBottle,
} from '../../../domain/volumes';
import { useDrinkLogger } from '../../../hooks/useDrinkLogger';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowLayout } from '../../../hooks/useLayout';
import { useActionRunner } from '../../../hooks/useTask';

function StatusLayout({ icon, tone, caption, title, isTitleFirst, children }) {
  const { prefersStacking } = useWindowLayout();
  return (
    <Card
      className="flex-row items-center gap-3 px-3.5 py-2"
      style={{ minHeight: STATUS_CARD_HEIGHT }}
    >
      {!prefersStacking && <IconTile name={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View
          accessible
          className={`shrink ${isTitleFirst ? 'flex-col-reverse' : ''}`}
        >
          <Text variant="caption" color="textMuted" maxScale={1.5}>
            {caption}
          </Text>
          <Text weight="bold" maxScale={1.5}>
            {title}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

function GoalMetCard({ totalMl }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const count = useAppState(state => state.progress.habitDayCount);
  const excessMl = getExcessMl(totalMl);
  return (
    <StatusLayout
      icon="trophy"
      tone="reward"
      caption={t(
        count > HABIT_DAY_GOAL ? 'today.goal.laterDay' : 'today.goal.day',
        { count },
      )}
      title={t('today.goal.title')}
      isTitleFirst
    >
      {excessMl > 0 && (
        <Chip
          tone="reward"
          text={t('today.goal.over', { volume: formatVolume(excessMl) })}
        />
      )}
    </StatusLayout>
  );
}

function FinishCard({ totalMl }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const logDrink = useDrinkLogger();
  const runAction = useActionRunner();
  const amountMl = getRemainingMl(totalMl);
  return (
    <StatusLayout
      icon="finish"
      caption={t('today.nearlyFinished.caption')}
      title={t('today.nearlyFinished.title', {
        volume: formatVolume(amountMl),
      })}
    >
      <ChipButton
        tone="solid"
        text={t('today.finish')}
        onPress={() =>
          runAction(() => logDrink({ amountMl, source: 'custom' }))
        }
      />
    </StatusLayout>
  );
}

function InvitationCard({ textKey, icon, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={`${t(`${textKey}.caption`)}. ${t(`${textKey}.title`)}`}
      onPress={onPress}
    >
      <StatusLayout
        icon={icon}
        caption={t(`${textKey}.caption`)}
        title={t(`${textKey}.title`)}
      >
        <Icon name="next" size={14} color="textMuted" />
      </StatusLayout>
    </Touchable>
  );
}

function describeWait(t, minuteCount) {
  if (minuteCount === 0) {
    return t('today.next.now');
  }
  const parts = {
    hours: Math.floor(minuteCount / 60),
    minutes: minuteCount % 60,
  };
  return t(
    parts.hours > 0 ? 'today.next.inHours' : 'today.next.inMinutes',
    parts,
  );
}

function NextLabelCard({ labels, totalMl }) {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatters();
  const timeOfDay = useAppState(state => state.timeOfDay);
  const nextLabel = findNextLabel(labels, timeOfDay);
  const { time, targetRemainingMl } = nextLabel ?? labels[0];
  const title = `${formatTime(time)} · ${t('labels.volumeLeft', { volume: formatVolume(targetRemainingMl) })}`;

  if (!nextLabel) {
    return (
      <StatusLayout
        icon="moon"
        caption={t('today.next.tomorrow')}
        title={title}
      />
    );
  }
  const minuteCount =
    convertTimeToMinutes(time) - convertTimeToMinutes(timeOfDay);
  const mlToTarget = getMlToTarget(nextLabel, totalMl);
  return (
    <StatusLayout
      icon="bell"
      caption={describeWait(t, minuteCount)}
      title={title}
    >
      {isOnTrack(nextLabel, totalMl) && (
        <Chip icon="check" text={t('today.next.onTrack')} />
      )}
      {mlToTarget > 0 && (
        <Chip
          text={t('today.next.toGo', { volume: formatVolume(mlToTarget) })}
        />
      )}
    </StatusLayout>
  );
}

/** Says what to do next: the next label, or where the day stands. */
export function StatusCard() {
  const navigation = useNavigation();
  const { addSuggestedLabels } = useActions();
  const runAction = useActionRunner();
  const totalMl = useAppState(state => state.todayTotalMl);
  const unit = useAppState(state => state.settings.unit);
  const labels = useAppState(state => state.labels);
  const activeLabels = getActiveLabels(labels);

  if (isGoalMet(totalMl)) {
    return <GoalMetCard totalMl={totalMl} />;
  }
  if (isShortOfNominalBottle(totalMl, unit)) {
    return <FinishCard totalMl={totalMl} />;
  }
  if (labels.length === 0) {
    return (
      <InvitationCard
        textKey="today.suggest"
        icon="suggest"
        onPress={() => runAction(addSuggestedLabels)}
      />
    );
  }
  if (activeLabels.length === 0) {
    return (
      <InvitationCard
        textKey="today.review"
        icon="labels"
        onPress={() => navigation.navigate('Labels')}
      />
    );
  }
  return <NextLabelCard labels={activeLabels} totalMl={totalMl} />;
}
