import type {SearchRow} from '@college-advisor/contract/institution-search';
import {REGIONS} from '@college-advisor/contract/institution-traits';
import {useAppNavigation} from '../../../app/hooks';
import {describeInstitution, joinDetails} from '../../../utils/format';
import {InstitutionRow} from '../../shared/InstitutionRow';
import {Text} from '../../shared/Text';
import {lineCaption} from '../line-text';

export const SearchResultRow = ({row}: {row: SearchRow}) => {
    const navigation = useAppNavigation();
    const {line, reasons} = row;
    return (
        <InstitutionRow
            testID="institution-row"
            institution={row}
            detail={joinDetails(
                describeInstitution(row),
                ...row.regionTags.map(tag => REGIONS[tag].name),
            )}
            figure={
                line?.minScore ? {value: `${line.minScore}`, caption: lineCaption(line)} : undefined
            }
            onPress={() => navigation.navigate('Institution', {id: row.id})}>
            {reasons.length > 0 && (
                <Text variant="caption" color="accent">
                    {joinDetails(...reasons)}
                </Text>
            )}
        </InstitutionRow>
    );
};
