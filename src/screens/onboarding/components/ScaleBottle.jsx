import { View } from 'react-native';
import { Bottle } from '../../../components/bottle/Bottle';
import { BottleMarks } from '../../../components/bottle/BottleMarks';
import { useMeasuredSize } from '../../../hooks/useLayout';

const MIN_HEIGHT = 160;
const MAX_HEIGHT = 360;

/** Illustrates an answer in the screen's spare height, if there is enough. */
export function ScaleBottle({ remainingMl, marks }) {
  const [size, handleLayout] = useMeasuredSize();
  const height = Math.min(size.height, MAX_HEIGHT);
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      className="my-2 grow items-center justify-center"
    >
      {height >= MIN_HEIGHT && (
        <View className="absolute">
          <Bottle height={height} remainingMl={remainingMl}>
            <BottleMarks height={height} marks={marks} waterMl={remainingMl} />
          </Bottle>
        </View>
      )}
    </View>
  );
}
