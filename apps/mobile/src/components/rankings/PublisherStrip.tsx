import type {RankingSource} from '@college-advisor/contract/rankings';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {Chip} from '../shared/Chip';

/** Room for the chip before the chosen one. */
const LEAD = 110;

interface Props {
    sources: readonly RankingSource[];
    chosen: string | undefined;
    onChoose: (name: string) => void;
}

/** The rankings along the header. It scrolls to the chosen one, which a link may have picked. */
export const PublisherStrip = ({sources, chosen = '', onChoose}: Props) => {
    const scroller = useRef<ScrollView>(null);
    const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
    const offset = offsets[chosen] ?? 0;
    useEffect(() => {
        scroller.current?.scrollTo({x: Math.max(0, offset - LEAD), animated: false});
    }, [offset]);

    return (
        <ScrollView
            ref={scroller}
            horizontal
            role="radiogroup"
            aria-label="发布方"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.chips}>
            {sources.map(({name, shortName}) => (
                <View
                    key={name}
                    onLayout={({nativeEvent: {layout}}) =>
                        setOffsets(known => ({...known, [name]: layout.x}))
                    }>
                    <Chip
                        role="radio"
                        surface="page"
                        label={shortName}
                        selected={name === chosen}
                        onPress={() => onChoose(name)}
                    />
                </View>
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    strip: {flexGrow: 0, marginHorizontal: -spacing.lg},
    chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
