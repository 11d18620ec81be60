import type {TableReach} from '@college-advisor/contract/reach';
import {useAppNavigation} from '../../app/hooks';
import {useListCount} from '../../app/useAddToList';
import type {Action} from '../shared/Button';

/** The header's way to the list, while rows can be added to it. */
export const useListAction = (basis: TableReach | null): Action | undefined => {
    const navigation = useAppNavigation();
    const batch = basis?.batch ?? 'bachelor';
    const count = useListCount(batch);
    return basis && count > 0
        ? {
              label: `志愿表 ${count}`,
              onPress: () => navigation.navigate('EvaluationEditor', {batch}),
          }
        : undefined;
};
