import type {ProgramSummary} from '@college-advisor/contract/programs';
import type {ReactNode} from 'react';
import {useProgramsInfiniteQuery, type ProgramFilters} from '../../api/programs';
import {EmptyState} from '../shared/EmptyState';
import {PagedList} from '../shared/PagedList';
import {ProgramRow} from './ProgramRow';

interface Props {
    filters: ProgramFilters;
    onChoose: (program: ProgramSummary) => void;
    header?: ReactNode;
}

export const ProgramResults = ({filters, onChoose, header}: Props) => (
    <PagedList
        query={useProgramsInfiniteQuery(filters)}
        header={header}
        keyOf={program => program.code}
        renderItem={program => <ProgramRow program={program} onPress={() => onChoose(program)} />}
        empty={
            filters.keyword ? (
                <EmptyState title="没有找到这个专业" message="试试更短的关键词，比如“计算机”。" />
            ) : (
                <EmptyState icon="book" title="暂未收录这类专业" />
            )
        }
    />
);
