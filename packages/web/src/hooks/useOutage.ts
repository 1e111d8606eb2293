import type { Watched } from '@rosinbook/shared/protocol';
import { useEffect, useState } from 'react';
import type { Phase } from '../broadcast/gameView';

/** Whose connection is down. */
export type Outage = 'own' | 'coach';

/** A break that mends within this is not worth an alarm. */
const GRACE_MS = 1000;

function outageOf({ connection, crowd }: Watched, phase: Phase): Outage | undefined {
    if (connection !== 'open') return 'own';
    return phase === 'live' && !crowd.coachOnline ? 'coach' : undefined;
}

export function useOutage(watched: Watched, phase: Phase): Outage | undefined {
    const outage = outageOf(watched, phase);
    const [shown, setShown] = useState<Outage>();

    useEffect(() => {
        const timer = setTimeout(() => setShown(outage), outage ? GRACE_MS : 0);
        return () => clearTimeout(timer);
    }, [outage]);

    return shown;
}
