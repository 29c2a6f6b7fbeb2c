import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { spreadPositions } from '../../domain/marks';
import { CheckMark } from '../CheckMark';
import { Text } from '../Text';
import { getBottleGeometry } from './geometry';

export const MIN_CAPTION_GAP = 21;

const CAPTION_HEIGHT = 24;
const CAPTION_WIDTH = 110;
const LEADER_WIDTH = 10;
const TICK_LENGTH = 20;

/**
 * @typedef {object} BottleMark
 * @property {string} caption
 * @property {number} remainingMl
 * @property {boolean} [isReached] Drawn with a tick.
 * @property {boolean} [isNext] Drawn as a pill with a line across the bottle.
 */

function MarkLines({ mark, geometry, captionY, waterMl }) {
  const palette = usePalette();
  const { width, waterInset, scale } = geometry;
  const y = geometry.getLevelY(mark.remainingMl);
  const innerRight = width - waterInset;
  const isSubmerged = mark.remainingMl < waterMl;
  const restingColor = mark.isNext ? palette.accent : palette.bottleStroke;
  const startX = mark.isNext
    ? waterInset + 2
    : innerRight - TICK_LENGTH * scale;
  const hasLeader = mark.isNext || Math.abs(captionY - y) > 2;
  return (
    <G strokeLinecap="round" fill="none">
      <Path
        d={`M${startX} ${y}H${innerRight - 2}`}
        stroke={isSubmerged ? palette.bubble : restingColor}
        strokeWidth={mark.isNext ? 1.5 : 2}
        strokeDasharray={mark.isNext ? '3 4' : undefined}
      />
      {hasLeader && (
        <Path
          d={`M${innerRight} ${y}H${width}L${width + LEADER_WIDTH} ${captionY}`}
          stroke={restingColor}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}

function MarkCaption({ mark, left, centerY }) {
  const { caption, isNext, isReached } = mark;
  return (
    <View
      className="absolute items-start"
      style={{ left, top: centerY - CAPTION_HEIGHT / 2, width: CAPTION_WIDTH }}
    >
      <View
        collapsable={false}
        className={`flex-row items-center gap-1.5 rounded-full ${isNext ? 'bg-accent px-2.5' : 'pl-1'}`}
        style={{ height: CAPTION_HEIGHT }}
      >
        <Text
          variant="caption"
          weight={isNext ? 'bold' : 'medium'}
          color={isNext ? 'onAccent' : 'textMuted'}
          maxScale={1}
          numberOfLines={1}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {caption}
        </Text>
        {isReached && (
          <CheckMark size={12} color={isNext ? 'onAccent' : 'accent'} />
        )}
      </View>
    </View>
  );
}

/**
 * Draws time marks over a `Bottle` of the same `height`, with their captions
 * at its right.
 *
 * @param {{marks: BottleMark[]}} props `marks` run from the top down.
 */
export function BottleMarks({ height, marks, waterMl }) {
  const geometry = getBottleGeometry(height);
  const captionYs = spreadPositions(
    marks.map(mark => geometry.getLevelY(mark.remainingMl)),
    {
      minGap: MIN_CAPTION_GAP,
      min: CAPTION_HEIGHT / 2,
      max: height - CAPTION_HEIGHT / 2,
    },
  );
  return (
    <>
      <View className="absolute left-0 top-0">
        <Svg width={geometry.width + LEADER_WIDTH + 1} height={height}>
          {marks.map((mark, index) => (
            <MarkLines
              key={mark.caption}
              mark={mark}
              geometry={geometry}
              captionY={captionYs[index]}
              waterMl={waterMl}
            />
          ))}
        </Svg>
      </View>
      {marks.map((mark, index) => (
        <MarkCaption
          key={mark.caption}
          mark={mark}
          left={geometry.width + LEADER_WIDTH}
          centerY={captionYs[index]}
        />
      ))}
    </>
  );
}
