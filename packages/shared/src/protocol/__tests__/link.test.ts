import { createLink, DEADLINE_MS, timersOf } from '..';

const HEARTBEAT_MS = 4000;

function startLink() {
    const sockets = [];
    const [onMessage, onDown] = [jest.fn(), jest.fn()];
    function dial() {
        const fire = {};
        sockets.push({
            fire,
            at: Date.now(),
            send: jest.fn(),
            close: jest.fn(),
            addEventListener: (type, run) => (fire[type] = run),
        });
        return sockets.at(-1);
    }
    const timers = { ...timersOf(globalThis), random: () => 1 };
    return {
        sockets,
        onMessage,
        onDown,
        link: createLink({ dial, timers, heartbeatMs: HEARTBEAT_MS, onOpen() {}, onMessage, onDown }),
    };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test('a socket that looks open but does not answer is abandoned, and ignored if it speaks later', () => {
    const { sockets, onMessage, onDown } = startLink();
    sockets[0].fire.open();
    jest.advanceTimersByTime(HEARTBEAT_MS);
    expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
    sockets[0].fire.message({ data: '{"type":"pong"}' });
    jest.advanceTimersByTime(HEARTBEAT_MS + DEADLINE_MS - 1);
    expect(onDown).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1000);
    sockets[0].fire.message({ data: '{"type":"late"}' });
    sockets[0].fire.close({ code: 4401 });

    expect(sockets).toHaveLength(2);
    expect(onDown.mock.calls).toEqual([[undefined]]);
    expect(onMessage).not.toHaveBeenCalled();
});

test('attempts slow down while they fail, even if each one opens, and waking tries at once', () => {
    const { sockets, link } = startLink();
    for (let attempt = 0; attempt < 6; attempt++) {
        sockets.at(-1).fire.open();
        sockets.at(-1).fire.close({ code: 1013 });
        jest.advanceTimersToNextTimer();
    }
    sockets.at(-1).fire.error();
    link.wake();
    expect(sockets.slice(1).map(({ at }, index) => at - sockets[index].at)).toEqual([500, 1000, 2000, 4000, 5000, 5000, 0]);
});

test('a refusal is final', () => {
    const { sockets, link, onDown } = startLink();
    sockets[0].fire.close({ code: 4401 });
    link.wake();
    jest.advanceTimersByTime(60_000);
    expect(sockets).toHaveLength(1);
    expect(onDown.mock.calls).toEqual([['signedOut']]);
});
