import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bottle } from '../../../components/bottle/Bottle';
import { EmptyState } from '../../../components/EmptyState';
import { GOAL_ML } from '../../../domain/volumes';
import { useWindowLayout } from '../../../hooks/useLayout';

const BLANK_LABEL_POSITIONS = ['38%', '56%', '74%'];

export function LabelsEmptyState() {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();

  const illustration = (
    <Bottle height={isShort ? 150 : 250} remainingMl={GOAL_ML}>
      {BLANK_LABEL_POSITIONS.map(top => (
        <View
          key={top}
          className="absolute left-[62%] h-[8%] w-[58%] rounded-full border border-dashed border-track bg-surface"
          style={{ top }}
        />
      ))}
    </Bottle>
  );
  return (
    <View className="grow justify-center">
      <EmptyState illustration={illustration} title={t('labels.empty')} />
    </View>
  );
}
