import type {Batch} from '@college-advisor/contract/enums';
import type {ResultRow} from '@college-advisor/contract/prediction';
import {memo} from 'react';
import {joinDetails} from '../../utils/format';
import {ChanceRow} from '../shared/analysis/ChanceRow';
import {lineName} from '../shared/analysis/wording';
import {Footnote} from '../shared/Footnote';
import {Text} from '../shared/Text';

interface Props {
    row: ResultRow;
    batch: Batch;
    last?: boolean;
}

export const rowKey = ({institutionId, lineKey}: ResultRow) => `${institutionId} ${lineKey}`;

export const ResultRowView = memo(({row, batch, last}: Props) => {
    const detail = joinDetails(row.city, row.sortText);
    return (
        <ChanceRow
            chance={row}
            batch={batch}
            title={
                row.label && !row.programName
                    ? `${row.institutionName}（${row.label}）`
                    : row.institutionName
            }
            badges={row.badges}
            last={last}>
            {row.programName || row.groupCode ? <Text>{lineName(row)}</Text> : null}
            {detail ? <Footnote>{detail}</Footnote> : null}
        </ChanceRow>
    );
});
