import type {InstitutionRanking} from '@college-advisor/contract/ratings';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Polyline, Text as SvgText} from 'react-native-svg';
import {colors} from '../../../config/theme';

const HEIGHT = 140;
const PLOT = {top: 28, bottom: HEIGHT - 34};
const LABEL = {fontSize: 12, fontFamily: 'sans-serif', textAnchor: 'middle'} as const;
const CHARACTER_WIDTH = 7;
/** Keeps a move of one place from looking like a collapse. */
const LEAST_SPAN = 6;

/** As many of the newest editions as have room for their labels, oldest first. */
const fitting = (editions: readonly InstitutionRanking[], width: number) => {
    const longest = Math.max(5, ...editions.slice(0, 8).map(({rank}) => rank.length));
    return editions.slice(0, Math.floor(width / (longest * CHARACTER_WIDTH + 6))).reverse();
};

const place = (editions: InstitutionRanking[], width: number) => {
    const spans = editions.map(({year, rank, from, to}) => ({
        year,
        rank,
        from: from ?? 0,
        to: to ?? from ?? 0,
    }));
    const best = Math.min(...spans.map(({from}) => from));
    const worst = Math.max(...spans.map(({to}) => to));
    const span = Math.max(LEAST_SPAN, worst - best);
    const y = (rank: number) =>
        PLOT.top + (PLOT.bottom - PLOT.top) * (0.5 + (rank - (best + worst) / 2) / span);
    return spans.map(({year, rank, from, to}, index) => ({
        year,
        rank,
        x: (width * (index + 0.5)) / spans.length,
        top: y(from),
        bottom: y(to),
    }));
};

/** Ranks on one scale, newest first. Better is higher, and a range such as 201-250 is a bar. */
export const RankTrend = ({editions}: {editions: readonly InstitutionRanking[]}) => {
    const [width, setWidth] = useState(0);
    const points = place(fitting(editions, width), width);
    return (
        <View
            accessible
            role="img"
            aria-label={`历年名次：${editions.map(({year, rank}) => `${year} 年 ${rank}`).join('，')}`}
            onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
            style={styles.chart}>
            <Svg width={width} height={HEIGHT}>
                <Polyline
                    points={points
                        .map(({x, top, bottom}) => `${x},${(top + bottom) / 2}`)
                        .join(' ')}
                    fill="none"
                    stroke={colors.accentSoft}
                    strokeWidth={2}
                />
                {points.map(({year, rank, x, top, bottom}) => (
                    <G key={year}>
                        <Line
                            x1={x}
                            x2={x}
                            y1={top}
                            y2={bottom + 0.1}
                            stroke={colors.accent}
                            strokeWidth={7}
                            strokeLinecap="round"
                        />
                        <SvgText {...LABEL} x={x} y={top - 10} fill={colors.text}>
                            {rank}
                        </SvgText>
                        <SvgText {...LABEL} x={x} y={HEIGHT - 6} fill={colors.secondary}>
                            {year}
                        </SvgText>
                    </G>
                ))}
            </Svg>
        </View>
    );
};

const styles = StyleSheet.create({chart: {height: HEIGHT}});
