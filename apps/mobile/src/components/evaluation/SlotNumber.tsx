import {StyleSheet} from 'react-native';
import {Text} from '../shared/Text';

export const SlotNumber = ({index}: {index: number}) => (
    <Text variant="rowTitle" color="secondary" style={styles.number}>
        {`0${index + 1}`}
    </Text>
);

const styles = StyleSheet.create({
    number: {alignSelf: 'flex-start', fontVariant: ['tabular-nums']},
});
