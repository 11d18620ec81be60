import {TIERS} from '@college-advisor/contract/enums';
import type {Prediction, ResultView} from '@college-advisor/contract/prediction';
import {View} from 'react-native';
import {formatNumber} from '../../utils/format';
import {Footnote} from '../shared/Footnote';
import {countText} from './groups';

const SAFE_TIERS = TIERS.indexOf('fairlySafe') + 1;

const safeCount = (totals: number[]) => totals.slice(0, SAFE_TIERS).reduce((a, b) => a + b, 0);

/** What an estimate that is ten points off would change. */
export const WhatIfLines = ({prediction, view}: {prediction: Prediction; view: ResultView}) => {
    const {whatIf, tiers} = prediction;
    const now = safeCount(tiers.map(({total}) => total));
    return whatIf.length === 0 ? null : (
        <View>
            {whatIf.map(({points, rank, totals}) => {
                const change = safeCount(totals) - now;
                const effect =
                    change === 0
                        ? '的数量不变'
                        : `${change > 0 ? '共增加' : '共减少'} ${countText(Math.abs(change), view)}`;
                return (
                    <Footnote key={points}>
                        {points > 0 ? '多' : '少'}考 {Math.abs(points)} 分：位次{' '}
                        {formatNumber(rank)}，保底、较稳{effect}
                    </Footnote>
                );
            })}
        </View>
    );
};
