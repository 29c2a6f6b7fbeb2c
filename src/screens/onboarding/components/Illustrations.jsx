import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bottle } from '../../../components/bottle/Bottle';
import { BottleMarks } from '../../../components/bottle/BottleMarks';
import { Card } from '../../../components/Card';
import { DropGrid } from '../../../components/DropGrid';
import { Icon, IconTile } from '../../../components/Icon';
import { PopIn } from '../../../components/PopIn';
import { Text } from '../../../components/Text';
import { useMeasuredSize } from '../../../hooks/useLayout';

// Every illustration is laid out on this canvas, which is then scaled to fit.
const CANVAS = { width: 350, height: 400 };
const MAX_SCALE = 1.3;
const BOTTLE_HEIGHT = 380;

const CUE_MARKS = [
  { caption: '11:00', remainingMl: 1500, isReached: true },
  { caption: '14:00', remainingMl: 1000, isNext: true },
  { caption: '17:00', remainingMl: 500 },
];

export function IllustrationFrame({ children }) {
  const [size, handleLayout] = useMeasuredSize();
  const scale = Math.min(
    size.width / CANVAS.width,
    size.height / CANVAS.height,
    MAX_SCALE,
  );
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      className="mb-2 min-h-[170px] grow items-center justify-center"
    >
      <View
        className="absolute items-center justify-center"
        style={{ ...CANVAS, transform: [{ scale }] }}
      >
        <View className="absolute h-80 w-80 rounded-full bg-waterTop opacity-15" />
        {children}
      </View>
    </View>
  );
}

function Callout({ icon, tone, title, message, className }) {
  return (
    <View className={`absolute ${className}`}>
      <PopIn initialScale={0.8}>
        <Card className="flex-row items-center gap-2.5 py-2.5 pl-2.5 pr-4">
          <IconTile name={icon} tone={tone} size={38} />
          <View>
            <Text variant="caption" weight="bold" maxScale={1}>
              {title}
            </Text>
            <Text variant="caption" maxScale={1}>
              {message}
            </Text>
          </View>
        </Card>
      </PopIn>
    </View>
  );
}

export function CueIllustration() {
  const { t } = useTranslation();
  return (
    <>
      <Bottle height={BOTTLE_HEIGHT} remainingMl={1400}>
        <BottleMarks height={BOTTLE_HEIGHT} marks={CUE_MARKS} waterMl={1400} />
      </Bottle>
      <Callout
        icon="bell"
        tone="reward"
        title={CUE_MARKS[1].caption}
        message={t('onboarding.cue.callout')}
        className="left-0 top-20"
      />
    </>
  );
}

export function ActionIllustration() {
  const { t } = useTranslation();
  return (
    <>
      <Bottle height={BOTTLE_HEIGHT} remainingMl={1000} />
      <Callout
        icon="check"
        tone="accent"
        title={t('onboarding.action.calloutTitle')}
        message={t('onboarding.action.callout')}
        className="right-0 top-24"
      />
      <View className="absolute bottom-14 left-0">
        <PopIn initialScale={0.8}>
          <View className="h-[68px] flex-row items-center gap-2.5 rounded-full border-4 border-surface bg-accent px-7">
            <Icon name="glass" size={20} color="onAccent" />
            <Text variant="heading" color="onAccent" maxScale={1}>
              {t('today.drink')}
            </Text>
          </View>
        </PopIn>
      </View>
    </>
  );
}

export function RewardIllustration() {
  const { t } = useTranslation();
  return (
    <>
      <Card className="w-[300px] gap-3 p-5">
        <Text variant="title" weight="extrabold" maxScale={1}>
          {t('history.progress.count', { count: 41 })}
        </Text>
        <DropGrid filledCount={41} />
      </Card>
      <Callout
        icon="streak"
        tone="reward"
        title={t('onboarding.reward.calloutTitle')}
        message={t('onboarding.reward.callout')}
        className="right-0 top-14"
      />
    </>
  );
}
