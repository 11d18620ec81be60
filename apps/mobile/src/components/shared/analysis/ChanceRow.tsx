import type {Chance} from '@college-advisor/contract/chance';
import {TIER_NAMES, type Batch} from '@college-advisor/contract/enums';
import type {Badge} from '@college-advisor/contract/institution-traits';
import {formatProbability} from '@college-advisor/contract/probability-text';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../../app/hooks';
import {tierColors, TOUCH_TARGET} from '../../../config/theme';
import {DASH} from '../../../utils/format';
import {Footnote} from '../Footnote';
import {ListRow} from '../ListRow';
import {Text} from '../Text';
import {AddChance, canBeListed} from './AddChance';
import {ChanceTags} from './ChanceTags';
import {describeCutOff, signed} from './wording';

const figureOf = ({probability, tier, flags, latest}: Chance) => {
    if (probability !== null && tier) {
        const ink = {color: tierColors[tier].text};
        return {value: formatProbability(probability), caption: TIER_NAMES[tier], ink};
    }
    return flags.includes('needsExactRank')
        ? {value: DASH, caption: '需位次'}
        : {value: signed(latest.margin), caption: '比批次线'};
};

interface Props {
    chance: Chance;
    batch: Batch;
    title: string;
    badges?: readonly Badge[];
    last?: boolean;
}

/** One line with its probability. It opens the analysis; its children go under the title. */
export const ChanceRow = ({
    chance,
    batch,
    title,
    badges,
    last,
    children,
}: PropsWithChildren<Props>) => {
    const navigation = useAppNavigation();
    const {institutionId, lineKey, latest} = chance;
    const {value, caption, ink} = figureOf(chance);
    const figure = (
        <View style={styles.figure}>
            <Text variant="section" style={ink}>
                {value}
            </Text>
            <Footnote>{caption}</Footnote>
        </View>
    );

    return (
        <ListRow
            testID={`chance-${chance.tier ?? 'unrated'}`}
            title={title}
            right={figure}
            last={last}
            onPress={() => navigation.push('Analysis', {institutionId, batch, lineKey})}
            accessory={
                canBeListed(chance) ? (
                    <AddChance chance={chance} batch={batch} />
                ) : (
                    <View style={styles.noButton} />
                )
            }>
            {children}
            <Footnote>{describeCutOff(latest)}</Footnote>
            <ChanceTags chance={chance} badges={badges} />
        </ListRow>
    );
};

const styles = StyleSheet.create({
    figure: {alignItems: 'flex-end'},
    noButton: {width: TOUCH_TARGET},
});
