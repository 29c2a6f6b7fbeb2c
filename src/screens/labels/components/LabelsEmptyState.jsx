import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bottle } from '../../../components/bottle/Bottle';
import { EmptyState } from '../../../components/EmptyState';
import { GOAL_ML } from '../../../domain/volumes';
import { useMeasuredSize } from '../../../hooks/useLayout';

const BLANK_LABEL_POSITIONS = ['38%', '56%', '74%'];
const MIN_BOTTLE_HEIGHT = 100;
const MAX_BOTTLE_HEIGHT = 250;

/** The bottle takes only spare height, so that it never displaces the text. */
export function LabelsEmptyState() {
  const { t } = useTranslation();
  const [{ height }, handleLayout] = useMeasuredSize();
  return (
    <View className="grow justify-center">
      <View
        onLayout={handleLayout}
        className="grow items-center"
        style={{ maxHeight: MAX_BOTTLE_HEIGHT }}
      >
        {height >= MIN_BOTTLE_HEIGHT && (
          <View className="absolute">
            <Bottle height={height} remainingMl={GOAL_ML}>
              {BLANK_LABEL_POSITIONS.map(top => (
                <View
                  key={top}
                  className="absolute left-[62%] h-[8%] w-[58%] rounded-full border border-dashed border-track bg-surface"
                  style={{ top }}
                />
              ))}
            </Bottle>
          </View>
        )}
      </View>
      <EmptyState title={t('labels.empty')} />
    </View>
  );
}
