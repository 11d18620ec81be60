import type {
    InstitutionList,
    InstitutionRow as Row,
} from '@college-advisor/contract/institution-search';
import {REGIONS} from '@college-advisor/contract/institution-traits';
import {useAppNavigation} from '../../../app/hooks';
import {describeInstitution, joinDetails} from '../../../utils/format';
import {InstitutionRow} from '../../shared/InstitutionRow';
import {Text} from '../../shared/Text';
import {lineCaption} from '../line-text';
import {usePageLines} from './use-page-lines';

export const SearchResultRow = ({row, page}: {row: Row; page: InstitutionList | undefined}) => {
    const navigation = useAppNavigation();
    const {id, reasons} = row;
    const line = usePageLines(page)?.items.find(({institutionId}) => institutionId === id);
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
            onPress={() => navigation.navigate('Institution', {id})}>
            {reasons.length > 0 && (
                <Text variant="caption" color="accent">
                    {joinDetails(...reasons)}
                </Text>
            )}
        </InstitutionRow>
    );
};
