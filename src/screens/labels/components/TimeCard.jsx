import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bottle } from '../../../components/bottle/Bottle';
import { BottleMarks } from '../../../components/bottle/BottleMarks';
import { fitBottleHeight } from '../../../components/bottle/geometry';
import { Card, Divider } from '../../../components/Card';
import { Figures } from '../../../components/Figures';
import { TimeWheel } from '../../../components/wheels/TimeWheel';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize } from '../../../hooks/useLayout';
import { formatGoalPercentage } from '../../../localization/formatters';

const CAPTION_WIDTH_PER_CHARACTER = 7;
const CAPTION_PADDING = 32;
const MIN_WIDTH_WITH_CAPTION = 140;

export function TimeCard({ draft, dayWindow, onChange }) {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatters();
  const [size, handleLayout] = useMeasuredSize();
  const remainingMl = draft.targetRemainingMl;

  const caption = formatTime(draft.time);
  const hasCaption = size.width >= MIN_WIDTH_WITH_CAPTION;
  const captionWidth = hasCaption
    ? caption.length * CAPTION_WIDTH_PER_CHARACTER + CAPTION_PADDING
    : 0;
  const height = fitBottleHeight(size.width - captionWidth, size.height);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-4">
        <TimeWheel
          time={draft.time}
          minTime={dayWindow.dayStart}
          maxTime={dayWindow.dayEnd}
          onChange={onChange}
        />
        <View
          aria-hidden
          onLayout={handleLayout}
          className="flex-1 items-center justify-center"
        >
          {height > 0 && (
            <View className="absolute" style={{ paddingRight: captionWidth }}>
              <Bottle height={height} remainingMl={remainingMl}>
                {hasCaption && (
                  <BottleMarks
                    height={height}
                    marks={[{ caption, remainingMl, isNext: true }]}
                    waterMl={remainingMl}
                  />
                )}
              </Bottle>
            </View>
          )}
        </View>
      </View>
      <Divider />
      <Figures
        figures={[
          {
            value: formatVolume(remainingMl),
            caption: t('labels.editor.target'),
          },
          {
            value: formatGoalPercentage(remainingMl),
            caption: t('labels.editor.height'),
          },
        ]}
      />
    </Card>
  );
}
