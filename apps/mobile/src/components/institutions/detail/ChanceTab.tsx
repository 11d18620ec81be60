import type {Batch} from '@college-advisor/contract/enums';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../config/theme';
import {AnalysisView} from '../../shared/analysis/AnalysisView';
import {BatchChoice} from './BatchChoice';
import type {TabProps} from './TabPage';

export const ChanceTab = ({institution}: TabProps) => {
    const [batch, setBatch] = useState<Batch>(institution.level ?? 'bachelor');
    return (
        <>
            <BatchChoice
                institution={institution}
                value={batch}
                onChange={setBatch}
                style={styles.batch}
            />
            <AnalysisView institutionId={institution.id} batch={batch} />
        </>
    );
};

const styles = StyleSheet.create({batch: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm}});
