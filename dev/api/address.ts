/** In development the API is on the app's host, one port up, so that the app needs no setting. */
export function apiUrlBeside(appUrl: string): string {
    const { hostname, port } = new URL(appUrl);
    return `http://${hostname}:${Number(port) + 1}`;
}
