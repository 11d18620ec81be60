import {StyleSheet, View} from 'react-native';
import {IconButton} from '../shared/IconButton';
import {Text} from '../shared/Text';

interface Props {
    title: string;
    /** Completes the buttons' labels: 上个月 and 下个月, or 前一天 and 后一天. */
    labels: [back: string, forward: string];
    onStep: (step: 1 | -1) => void;
}

export const Stepper = ({title, labels: [back, forward], onStep}: Props) => (
    <View style={styles.row}>
        <IconButton icon="back" label={back} onPress={() => onStep(-1)} />
        <Text
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="section"
            align="center"
            style={styles.title}>
            {title}
        </Text>
        <IconButton icon="forward" label={forward} onPress={() => onStep(1)} />
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    title: {flex: 1},
});
