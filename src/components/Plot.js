import { useState } from 'react';
import { View } from 'react-native';
import { G, Line, Svg, Text as SvgText } from 'react-native-svg';

import { clampToRange } from '../domain/limits.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { FONTS } from '../theme.js';

const MARGIN = { top: 10, right: 18, bottom: 24, left: 50 };

function createScale(axis, startPosition, endPosition) {
  return (value) => {
    const fraction = (clampToRange(value, axis) - axis.min) / (axis.max - axis.min);
    return Math.round(startPosition + fraction * (endPosition - startPosition));
  };
}

/**
 * Draws two axes, each `{ min, max, ticks, formatTick }`, and calls `renderData({ scaleX, scaleY })`
 * for the marks. Values outside an axis are drawn at its edge. `label` is the text equivalent.
 */
export function Plot({ label, height, xAxis, yAxis, renderData }) {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const scaleX = createScale(xAxis, MARGIN.left, width - MARGIN.right);
  const scaleY = createScale(yAxis, height - MARGIN.bottom, MARGIN.top);
  const tickProps = { fill: colors.muted, fontFamily: FONTS.regular, fontSize: 11 };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {yAxis.ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={MARGIN.left}
                x2={width - MARGIN.right}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={colors.hairline}
              />
              <SvgText {...tickProps} x={MARGIN.left - 8} y={scaleY(tick) + 4} textAnchor="end">
                {yAxis.formatTick(tick)}
              </SvgText>
            </G>
          ))}
          {xAxis.ticks.map((tick) => (
            <SvgText key={tick} {...tickProps} x={scaleX(tick)} y={height - 5} textAnchor="middle">
              {xAxis.formatTick(tick)}
            </SvgText>
          ))}
          {renderData({ scaleX, scaleY })}
        </Svg>
      )}
    </View>
  );
}
