import { parseYouTubeLink } from '../youtube';

const id = 'aB3_-xYz012';

test.each([
    `https://www.youtube.com/watch?v=${id}`,
    `https://m.youtube.com/watch?feature=share&v=${id}&t=30s`,
    `http://youtube.com/live/${id}?si=abc`,
    `youtube.com/shorts/${id}/`,
    `https://www.youtube.com/embed/${id}`,
    `  youtu.be/${id}?si=abc\n`,
    `HTTPS://WWW.YouTube.com/watch?v=${id}`,
])('%s gives the id alone', (link) => {
    expect(parseYouTubeLink(link)).toEqual({ id });
});

test.each([
    '',
    id,
    'not a link',
    `https://youtube.com.example.test/watch?v=${id}`,
    `https://youtube.com@example.test/watch?v=${id}`,
    `https://example.test/youtu.be/${id}`,
    `javascript://youtube.com/watch?v=${id}`,
    `https://youtu.be/${id}x`,
    'https://www.youtube.com/watch?v=short',
    'https://www.youtube.com/embed/videoseries?list=PL123',
    'https://www.youtube.com/playlist?list=PL123',
])('%j is not a video', (link) => {
    expect(parseYouTubeLink(link)).toEqual({ problem: 'notAVideo' });
});

test.each(['youtube.com/@foxes/live', 'youtube.com/channel/UC123/live', 'youtube.com/embed/live_stream?channel=UC123'])(
    '%s names a channel, not its stream',
    (link) => {
        expect(parseYouTubeLink(link)).toEqual({ problem: 'channel' });
    }
);
