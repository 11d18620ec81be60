import type {Tier} from '@college-advisor/contract/enums';
import type {Prediction} from '@college-advisor/contract/prediction';
import type {TestUser} from './test-server';

export const predictFor = (user: TestUser, request: object = {}) =>
    user.post('/predict', {batch: 'bachelor', strategy: 'balanced', ...request});

export const rowsOf = ({tiers}: Prediction) => tiers.flatMap(({items}) => items);

export const namesIn = (prediction: Prediction, tier: Tier) =>
    rowsOf(prediction)
        .filter(row => row.tier === tier)
        .map(row => row.institutionName);

export const codesOf = ({notices}: Pick<Prediction, 'notices'>) => notices.map(({code}) => code);
