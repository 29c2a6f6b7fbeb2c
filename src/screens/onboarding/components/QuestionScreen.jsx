import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '../../../components/Headers';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useWindowLayout } from '../../../hooks/useLayout';

const STEP_COUNT = 4;

/** One onboarding question, under a back button and the progress. */
export function QuestionScreen({
  stepNumber,
  title,
  message,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const step = { stepNumber, stepCount: STEP_COUNT };
  const header = (
    <StackHeader>
      <View className="flex-1">
        <ProgressBar
          label={t('onboarding.stepLabel', step)}
          fraction={stepNumber / STEP_COUNT}
        />
      </View>
      <Text aria-hidden weight="bold" color="textMuted" maxScale={1.3}>
        {t('onboarding.step', step)}
      </Text>
    </StackHeader>
  );
  return (
    <Screen gradient="sky" header={header} footer={footer}>
      <View className={isShort ? 'gap-1' : 'gap-2 pb-3 pt-5'}>
        <Text variant={isShort ? 'subtitle' : 'hero'} isHeading>
          {title}
        </Text>
        <Text variant={isShort ? 'body' : 'large'} color="textMuted">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
