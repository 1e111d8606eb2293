import { followBroadcast, NOTHING_WATCHED, timersOf } from '@rosinbook/shared/protocol';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { FakeApi } from '../../dev/standIns/fakeApi';
import { FakeNetwork } from '../../dev/standIns/fakeNetwork';
import { createFixedSignIn } from '../../dev/standIns/fixedSignIn';

function memorySecrets() {
    const values = new Map<string, string>();
    return {
        values,
        get: async (name) => values.get(name) ?? null,
        set: async (name, text) => void values.set(name, text),
        remove: async (name) => void values.delete(name),
    };
}

/** Live sharing over the API in memory, and a way to watch it. */
export function fakeSharing(seed = 1) {
    const generator = mersenne(seed);
    const timers = { ...timersOf(globalThis), random: () => uniformFloat64(generator) };
    const network = new FakeNetwork(timers);
    const api = new FakeApi(network);

    function watch(broadcastId: string) {
        const spectator = { ...NOTHING_WATCHED };
        followBroadcast({
            broadcastId,
            timers,
            dial: api.dialAsSpectator,
            onChange: (watched) => Object.assign(spectator, watched),
        });
        return spectator;
    }

    return {
        api,
        network,
        timers,
        watch,
        sharing: { broadcast: api.service, signIn: createFixedSignIn(), secrets: memorySecrets() },
    };
}
