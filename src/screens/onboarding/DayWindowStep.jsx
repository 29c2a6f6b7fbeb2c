import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayWindowField } from '../../components/DayWindowField';
import { findDayWindowError } from '../../domain/settings';
import { QuestionScreen } from './components/QuestionScreen';

export function DayWindowStep({ navigation }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'dayWindow' });
  return (
    <QuestionScreen
      stepNumber={2}
      title={t('onboarding.dayWindow.title')}
      message={t('onboarding.dayWindow.message')}
      footer={
        <Button
          label={t('common.continue')}
          disabled={findDayWindowError(field.value) !== null}
          onPress={() => navigation.navigate('Serving')}
        />
      }
    >
      <Card>
        <DayWindowField dayWindow={field.value} onChange={field.onChange} />
      </Card>
    </QuestionScreen>
  );
}
