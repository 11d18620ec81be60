import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import type {PropsWithChildren} from 'react';
import {describeInstitution} from '../../utils/format';
import {ListRow, type ListRowProps} from './ListRow';
import {BadgeTags} from './Tag';

const BADGES_IN_A_ROW = 3;

interface Props extends Omit<ListRowProps, 'title'> {
    institution: Pick<
        InstitutionSummary,
        'name' | 'province' | 'city' | 'type' | 'level' | 'badges'
    >;
}

export const InstitutionRow = ({institution, children, ...row}: PropsWithChildren<Props>) => (
    <ListRow title={institution.name} detail={describeInstitution(institution)} {...row}>
        <BadgeTags badges={institution.badges} max={BADGES_IN_A_ROW} />
        {children}
    </ListRow>
);
