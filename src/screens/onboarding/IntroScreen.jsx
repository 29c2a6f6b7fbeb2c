import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../hooks/useLayout';
import {
  ActionIllustration,
  CueIllustration,
  IllustrationFrame,
  RewardIllustration,
} from './components/Illustrations';

const CARDS = [
  { name: 'cue', Illustration: CueIllustration },
  { name: 'action', Illustration: ActionIllustration },
  { name: 'reward', Illustration: RewardIllustration },
];

function PageDots({ cardIndex }) {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {CARDS.map(({ name }, index) => (
        <View
          key={name}
          className={`h-2 rounded-full ${index === cardIndex ? 'w-7 bg-accent' : 'w-2 bg-bottleStroke'}`}
        />
      ))}
    </View>
  );
}

/** Each card is its own route, so that the system's back gesture works. */
export function IntroScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const { cardIndex } = route.params;
  const { name, Illustration } = CARDS[cardIndex];

  const showQuestions = () => navigation.navigate('Unit');
  const showNextCard = () =>
    cardIndex === CARDS.length - 1
      ? showQuestions()
      : navigation.push('Intro', { cardIndex: cardIndex + 1 });
  const showPreviousCard = () => cardIndex > 0 && navigation.goBack();
  const createSwipe = (direction, onSwipe) =>
    Gesture.Fling().direction(direction).runOnJS(true).onStart(onSwipe);

  const header = (
    <View className="flex-row items-center gap-2">
      {cardIndex > 0 ? (
        <IconButton
          icon="back"
          tone="surface"
          label={t('common.back')}
          onPress={showPreviousCard}
        />
      ) : (
        <Icon name="bottle" size={22} />
      )}
      <Text variant="heading" maxScale={1.3} className="flex-1">
        {cardIndex === 0 && t('common.appName')}
      </Text>
      <Touchable
        label={t('onboarding.skip')}
        onPress={showQuestions}
        className="pl-4"
      >
        <Text weight="semibold" color="textMuted" maxScale={1.4}>
          {t('onboarding.skip')}
        </Text>
      </Touchable>
    </View>
  );
  const footer = (
    <View className="flex-row items-center justify-between">
      <PageDots cardIndex={cardIndex} />
      <Button
        label={t('onboarding.next')}
        trailingIcon="forward"
        layoutClassName="min-w-[150px]"
        onPress={showNextCard}
      />
    </View>
  );

  return (
    <Screen gradient="sky" header={header} footer={footer}>
      <GestureDetector
        gesture={Gesture.Race(
          createSwipe(Directions.LEFT, showNextCard),
          createSwipe(Directions.RIGHT, showPreviousCard),
        )}
      >
        <View collapsable={false} className="grow gap-2 pb-3">
          <IllustrationFrame>
            <Illustration />
          </IllustrationFrame>
          <Text
            variant="caption"
            weight="bold"
            color="accent"
            className="uppercase"
            style={{ letterSpacing: 1 }}
          >
            {t(`onboarding.${name}.caption`)}
          </Text>
          <Text variant={isShort ? 'subtitle' : 'hero'} isHeading>
            {t(`onboarding.${name}.title`)}
          </Text>
          <Text variant={isShort ? 'body' : 'large'} color="textMuted">
            {t(`onboarding.${name}.message`)}
          </Text>
        </View>
      </GestureDetector>
    </Screen>
  );
}
