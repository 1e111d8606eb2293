export const YOUTUBE_ID = /^[\w-]{11}$/;

const HOSTS = ['youtube.com', 'www.youtube.com', 'm.youtube.com'];
const SHORT_HOST = 'youtu.be';
const VIDEO_FOLDERS = ['live', 'shorts', 'embed'];
const CHANNEL_FOLDER = /^(@.+|channel|c|user)$/;
// Eleven letters each, but they name a channel's stream and a playlist.
const NOT_IDS = ['live_stream', 'videoseries'];

/** A channel's link holds no video id: the coach has to open the stream and copy its own link. */
export type YouTubeProblem = 'notAVideo' | 'channel';

type YouTubeLink = { id: string } | { problem: YouTubeProblem };

function urlOf(typed: string): URL | undefined {
    const text = typed.normalize('NFKC').trim();
    try {
        return new URL(/^https?:\/\//i.test(text) ? text : `https://${text}`);
    } catch {
        return undefined;
    }
}

const linkTo = (id: string): YouTubeLink => (YOUTUBE_ID.test(id) && !NOT_IDS.includes(id) ? { id } : { problem: 'notAVideo' });

export function parseYouTubeLink(typed: string): YouTubeLink {
    const url = urlOf(typed);
    const [, folder = '', name = ''] = url?.pathname.split('/') ?? [];
    if (url?.hostname === SHORT_HOST) return linkTo(folder);
    if (!url || !HOSTS.includes(url.hostname)) return { problem: 'notAVideo' };
    if (CHANNEL_FOLDER.test(folder) || name === 'live_stream') return { problem: 'channel' };
    if (folder === 'watch') return linkTo(url.searchParams.get('v') ?? '');
    return linkTo(VIDEO_FOLDERS.includes(folder) ? name : '');
}

export const youtubeWatchUrl = (id: string): string => `https://www.youtube.com/watch?v=${id}`;

export const YOUTUBE_EMBED_ORIGIN = 'https://www.youtube-nocookie.com';

export const youtubeEmbedUrl = (id: string): string => `${YOUTUBE_EMBED_ORIGIN}/embed/${id}?playsinline=1`;
