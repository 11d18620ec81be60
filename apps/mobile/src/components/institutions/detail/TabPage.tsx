import type {InstitutionDetail} from '@college-advisor/contract/institution-detail';
import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {InstitutionTab} from '../../../config/routes/institutions';
import {spacing} from '../../../config/theme';

export interface TabProps {
    institution: InstitutionDetail;
}

export interface PageProps extends TabProps {
    showTab: (tab: InstitutionTab) => void;
}

/** A scrolling column of cards. */
export const TabPage = ({children}: PropsWithChildren) => (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    page: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
