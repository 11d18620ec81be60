import type {TableReach, TableRow} from '@college-advisor/contract/reach';
import type {PropsWithChildren, ReactNode} from 'react';
import {useAppNavigation} from '../../app/hooks';
import {describeInstitution, joinDetails} from '../../utils/format';
import {AddChance, canBeListed} from '../shared/analysis/AddChance';
import {ListRow} from '../shared/ListRow';
import {RowChance} from './RowChance';

interface Props {
    row: TableRow;
    /** Set while chances are shown. */
    basis: TableReach | null;
    /** The rank or grade. */
    mark: ReactNode;
    details: (string | false | null)[];
}

/** A row opens the working behind its chance where it shows one, and else the institution. */
export const TableRowView = ({row, basis, mark, details, children}: PropsWithChildren<Props>) => {
    const navigation = useAppNavigation();
    const {institutionId, institutionName, reach} = row;
    const line = basis && reach && {batch: basis.batch, chance: reach.chance};
    const open = () =>
        line
            ? navigation.push('Analysis', {
                  institutionId,
                  batch: line.batch,
                  lineKey: line.chance.lineKey,
              })
            : navigation.push('Institution', {id: institutionId});

    return (
        <ListRow
            testID="table-row"
            title={institutionName}
            detail={joinDetails(describeInstitution({...row, level: null}), ...details)}
            left={mark}
            accessory={line && canBeListed(line.chance) && <AddChance {...line} />}
            onPress={open}>
            {children}
            {basis && <RowChance reach={reach} />}
        </ListRow>
    );
};
