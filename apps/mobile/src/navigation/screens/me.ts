import {FamilyJoinScreen} from '../../components/me/family/FamilyJoinScreen';
import {FamilyScreen} from '../../components/me/family/FamilyScreen';
import {MeScreen} from '../../components/me/MeScreen';
import {PrivacyScreen} from '../../components/me/PrivacyScreen';
import {ReferrerScreen} from '../../components/me/referrer/ReferrerScreen';
import {PaywallScreen} from '../../components/me/vip/PaywallScreen';
import type {Screens} from '../../config/routes/root';

export const meScreens: Screens = {
    Me: () => MeScreen,
    Paywall: () => PaywallScreen,
    Family: () => FamilyScreen,
    FamilyJoin: () => FamilyJoinScreen,
    Referrer: () => ReferrerScreen,
    Privacy: () => PrivacyScreen,
};
