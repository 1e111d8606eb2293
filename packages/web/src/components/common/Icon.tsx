import type { ReactElement } from 'react';

/** `path` is one of @mdi/js. */
export function Icon({ path, size = 24 }: { path: string; size?: number | string }): ReactElement {
    return (
        <svg width={size} height={size} viewBox="0 0 24 24" fill="currentColor" style={{ flex: 'none' }} aria-hidden>
            <path d={path} />
        </svg>
    );
}
