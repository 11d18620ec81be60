import type {ProgramSummary} from '@college-advisor/contract/programs';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/theme';
import {SearchBox} from '../shared/SearchBox';
import {Sheet} from '../shared/Sheet';
import {ProgramResults} from './ProgramResults';

interface Props {
    onChoose: (program: ProgramSummary) => void;
    onClose: () => void;
}

export const ProgramPicker = ({onChoose, onClose}: Props) => {
    const [keyword, setKeyword] = useState('');
    return (
        <Sheet visible scroll={false} title="选择专业" onClose={onClose}>
            <SearchBox
                surface="card"
                placeholder="搜索专业"
                value={keyword}
                onChange={setKeyword}
                style={styles.search}
            />
            <ProgramResults filters={{keyword}} onChoose={onChoose} />
        </Sheet>
    );
};

const styles = StyleSheet.create({search: {marginHorizontal: spacing.lg}});
