import type { Tone } from '@rosinbook/shared/theme';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectSharing, type SharingPhase } from '../../state/broadcasts/selectors';
import { useAppSelector } from '../../state/hooks';
import type { IconName } from '../common';

const LOOKS: Record<SharingPhase, { icon: IconName; tone: Tone }> = {
    off: { icon: 'access-point', tone: 'primary' },
    connecting: { icon: 'cloud-sync-outline', tone: 'primary' },
    live: { icon: 'circle-medium', tone: 'out' },
    waiting: { icon: 'cloud-off-outline', tone: 'warning' },
    signIn: { icon: 'account-alert-outline', tone: 'warning' },
    blocked: { icon: 'alert-outline', tone: 'warning' },
    stopped: { icon: 'pause', tone: 'primary' },
    ended: { icon: 'check', tone: 'hit' },
};

interface SharingStatus {
    phase: SharingPhase;
    icon: IconName;
    tone: Tone;
    brief: string;
    sentence: string;
}

export function useSharingStatus(gameId: string): SharingStatus {
    const { t } = useTranslation();
    const { phase, count = 0 } = useAppSelector((state) => selectSharing(state, gameId), shallowEqual);
    const brief = phase === 'off' ? t('broadcast.goLive') : t(`broadcast.pill.${phase}`, { viewers: count, plays: count });
    return { phase, ...LOOKS[phase], brief, sentence: phase === 'off' ? brief : t(`broadcast.status.${phase}`, { count }) };
}
