import {useEffect} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';

/** A value that eases to `target`, or jumps there when the phone asks for reduced motion. */
export const useEased = (target: number, duration: number, from = target) => {
    const eased = useSharedValue(from);
    useEffect(() => {
        eased.value = withTiming(target, {duration});
    }, [eased, target, duration]);
    return eased;
};
