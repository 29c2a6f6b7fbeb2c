import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceList } from '../../components/ChoiceList';
import { QuestionScreen } from './components/QuestionScreen';

const UNIT_ICONS = { ml: 'unit', oz: 'glass' };

export function UnitStep({ navigation }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'unit' });
  const options = Object.entries(UNIT_ICONS).map(([unit, icon]) => ({
    value: unit,
    icon,
    title: t(`onboarding.unit.${unit}.title`),
    detail: t(`onboarding.unit.${unit}.detail`),
  }));
  return (
    <QuestionScreen
      stepNumber={1}
      title={t('onboarding.unit.title')}
      message={t('onboarding.unit.message')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('DayWindow')}
        />
      }
    >
      <ChoiceList
        label={t('settings.unit')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </QuestionScreen>
  );
}
