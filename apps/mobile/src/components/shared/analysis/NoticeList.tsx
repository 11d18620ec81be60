import type {Notice as ServerNotice} from '@college-advisor/contract/chance';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../config/theme';
import {Facts} from '../catalogue/Facts';
import {Icon} from '../Icon';
import {Notice, SampleNotice} from '../Notice';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {GLOSSARY} from './glossary';

/** The notices that change what the student should do. They are never folded away. */
export const Warnings = ({notices}: {notices: ServerNotice[]}) =>
    notices
        .filter(({level}) => level === 'warning')
        .map(({code, message}) =>
            code === 'sampleFigures' ? (
                <SampleNotice key={code} sample />
            ) : (
                <Notice key={code} kind="warning" message={message} />
            ),
        );

/** The first explanation in small print; it opens all of them, and the glossary. */
export const Explanations = ({notices}: {notices: ServerNotice[]}) => {
    const [open, setOpen] = useState(false);
    const notes = notices.filter(({level}) => level === 'info');
    if (!notes[0]) {
        return null;
    }
    return (
        <>
            <Touchable onPress={() => setOpen(true)} style={styles.summary}>
                <Icon name="info" size={18} />
                <Text variant="caption" color="secondary" style={styles.words}>
                    {notes[0].message}
                    <Text variant="caption" color="accent" bold>
                        说明与名词
                    </Text>
                </Text>
            </Touchable>
            <Sheet visible={open} title="预测说明" onClose={() => setOpen(false)}>
                {notes.map(({code, message}) => (
                    <Text key={code}>{message}</Text>
                ))}
                <Text role="heading" aria-level={2} variant="rowTitle">
                    这些词是什么意思
                </Text>
                <Facts facts={GLOSSARY} />
            </Sheet>
        </>
    );
};

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xs,
    },
    words: {flex: 1},
});
