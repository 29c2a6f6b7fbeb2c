import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceList } from '../../components/ChoiceList';
import { GOAL_ML } from '../../domain/volumes';
import { formatVolume } from '../../localization/formatters';
import { QuestionScreen } from './components/QuestionScreen';
import { ScaleBottle } from './components/ScaleBottle';

const SCALE_MARKS_ML = [1500, 1000, 500];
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
      <ScaleBottle
        remainingMl={GOAL_ML}
        marks={SCALE_MARKS_ML.map(remainingMl => ({
          remainingMl,
          caption: formatVolume(remainingMl, field.value),
        }))}
      />
    </QuestionScreen>
  );
}
