import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/amounts/AmountField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { GOAL_ML, MIN_SERVING_ML } from '../../domain/volumes';
import { QuestionScreen } from './components/QuestionScreen';
import { ScaleBottle } from './components/ScaleBottle';

export function ServingStep({ navigation }) {
  const { t } = useTranslation();
  const { getValues, handleSubmit } = useFormContext();
  const { field, fieldState } = useController({
    name: 'servingMl',
    rules: { required: true },
  });
  const remainingMl = GOAL_ML - (field.value ?? 0);
  return (
    <QuestionScreen
      stepNumber={3}
      title={t('onboarding.serving.title')}
      message={t('onboarding.serving.message')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={handleSubmit(() => navigation.navigate('Permission'))}
        />
      }
    >
      <Card>
        <AmountField
          amountMl={field.value}
          unit={getValues('unit')}
          minMl={MIN_SERVING_ML}
          isErrorForced={fieldState.invalid}
          onChange={field.onChange}
        />
      </Card>
      {field.value !== null && (
        <Text weight="medium" color="accent" className="text-center">
          {t('onboarding.serving.count', {
            count: Math.ceil(GOAL_ML / field.value),
          })}
        </Text>
      )}
      <ScaleBottle
        remainingMl={remainingMl}
        marks={[
          { remainingMl, caption: t('onboarding.serving.mark'), isNext: true },
        ]}
      />
    </QuestionScreen>
  );
}
