import type {SearchRow} from '@college-advisor/contract/institution-search';
import {useAppNavigation} from '../../../app/hooks';
import {InstitutionRow} from '../../shared/InstitutionRow';
import {Text} from '../../shared/Text';

export const SearchResultRow = ({row}: {row: SearchRow}) => {
    const navigation = useAppNavigation();
    const {line, reasons} = row;
    return (
        <InstitutionRow
            testID="institution-row"
            institution={row}
            figure={
                line?.minScore ? {value: `${line.minScore}`, caption: `${line.year} 年`} : undefined
            }
            onPress={() => navigation.navigate('Institution', {id: row.id})}>
            {reasons.length > 0 && (
                <Text variant="caption" color="accent">
                    {reasons.join(' · ')}
                </Text>
            )}
        </InstitutionRow>
    );
};
