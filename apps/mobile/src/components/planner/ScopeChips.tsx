import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {ResultView} from '@college-advisor/contract/prediction';
import {StyleSheet, View} from 'react-native';
import {ChipChoice} from '../shared/ChipGroup';
import {optionsOf} from '../shared/options';
import {usePlanner} from './use-planner';

const BATCHES = optionsOf(BATCH_NAMES);
const VIEWS = optionsOf<ResultView>({institutions: '按院校', programs: '按专业'});

/** Which batch to predict, and whether a row is an institution or a program. */
export const ScopeChips = () => {
    const {request, change} = usePlanner();
    return (
        <View style={styles.row}>
            <ChipChoice
                label="批次"
                hideLabel
                surface="page"
                options={BATCHES}
                value={request.batch}
                onChange={batch => change({batch})}
            />
            <ChipChoice
                label="查看方式"
                hideLabel
                surface="page"
                options={VIEWS}
                value={request.view}
                onChange={view => change({view})}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
});
