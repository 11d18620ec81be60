import Share from 'react-native-share';

type ShareOutcome = 'shared' | 'copied' | 'cancelled' | 'failed';

/** Offers text to the system's share sheet. */
export const shareText = async (message: string): Promise<ShareOutcome> => {
    try {
        const {success} = await Share.open({message, failOnCancel: false});
        return success ? 'shared' : 'cancelled';
    } catch {
        return 'failed';
    }
};
