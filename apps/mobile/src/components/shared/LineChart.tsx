import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Text as SvgText} from 'react-native-svg';
import {colors, spacing} from '../../config/theme';
import {axisTicks} from '../../utils/axis-ticks';
import {formatNumber} from '../../utils/format';
import {Text} from './Text';

const HEIGHT = 180;
const MARGIN = {top: 12, bottom: 26, right: 22, inset: 16};
const DIGIT_WIDTH = 7;
const SERIES_COLORS = [colors.accent, colors.blue, colors.green, colors.amber];
const AXIS_TEXT = {fontSize: 12, fill: colors.secondary, fontFamily: 'sans-serif'};

interface Series {
    label: string;
    /** One for each of the chart's labels; null is unknown. */
    values: (number | null)[];
    color?: string;
    dashed?: boolean;
}

interface Props {
    /** What the chart shows, for screen readers, who also hear every value. */
    title: string;
    /** Along the bottom, such as years. */
    labels: (string | number)[];
    series: Series[];
    /** Puts small values on top, as ranks need. */
    inverted?: boolean;
}

const describe = ({title, labels, series}: Props) =>
    [
        title,
        ...series.map(
            ({label, values}) =>
                `${label}：${labels.map((at, index) => `${at} ${formatNumber(values[index])}`).join('，')}`,
        ),
    ].join('。');

export const LineChart = (props: Props) => {
    const {labels, inverted} = props;
    const [width, setWidth] = useState(0);
    const series = props.series.map((line, index) => ({
        ...line,
        color: line.color ?? SERIES_COLORS[index % SERIES_COLORS.length],
    }));
    const ticks = axisTicks(series.flatMap(({values}) => values.filter(value => value !== null)));
    const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
    const left = formatNumber(high).length * DIGIT_WIDTH + spacing.sm;

    const x = (index: number) =>
        left +
        MARGIN.inset +
        (width - left - MARGIN.inset - MARGIN.right) *
            (labels.length > 1 ? index / (labels.length - 1) : 0.5);
    const y = (value: number) =>
        MARGIN.top +
        ((HEIGHT - MARGIN.top - MARGIN.bottom) * (inverted ? value - low : high - value)) /
            (high - low);

    return (
        <View
            accessible
            role="img"
            aria-label={describe(props)}
            onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
            <View style={styles.plot}>
                {width > 0 && (
                    <Svg width={width} height={HEIGHT}>
                        {ticks.map(tick => (
                            <G key={tick}>
                                <Line
                                    x1={left}
                                    x2={width}
                                    y1={y(tick)}
                                    y2={y(tick)}
                                    stroke={colors.divider}
                                />
                                <SvgText
                                    {...AXIS_TEXT}
                                    x={left - 6}
                                    y={y(tick) + 4}
                                    textAnchor="end">
                                    {formatNumber(tick)}
                                </SvgText>
                            </G>
                        ))}
                        {labels.map((label, index) => (
                            <SvgText
                                key={label}
                                {...AXIS_TEXT}
                                x={x(index)}
                                y={HEIGHT - 6}
                                textAnchor="middle">
                                {label}
                            </SvgText>
                        ))}
                        {series.map(({label, values, color, dashed}) => {
                            const points = values.flatMap((value, index) =>
                                value === null ? [] : [[x(index), y(value)]],
                            );
                            return (
                                <G key={label}>
                                    <Polyline
                                        points={points.join(' ')}
                                        fill="none"
                                        stroke={color}
                                        strokeWidth={2}
                                        strokeDasharray={dashed ? '5 4' : undefined}
                                    />
                                    {!dashed || points.length === 1
                                        ? points.map(([cx, cy]) => (
                                              <Circle
                                                  key={cx}
                                                  cx={cx}
                                                  cy={cy}
                                                  r={3.5}
                                                  fill={color}
                                              />
                                          ))
                                        : null}
                                </G>
                            );
                        })}
                    </Svg>
                )}
            </View>
            <View style={styles.legend}>
                {series.map(({label, color, dashed}) => (
                    <Text key={label} variant="caption" color="secondary">
                        <Text variant="caption" bold style={{color}}>
                            {dashed ? '- - ' : '● '}
                        </Text>
                        {label}
                    </Text>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    plot: {height: HEIGHT},
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.lg,
    },
});
