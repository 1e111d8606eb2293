<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        <link rel="icon" href="/favicon.png" />
        <link rel="apple-touch-icon" href="/favicon.png" />
        <title>Rosinbook</title>
    </head>
    <body>
        <div id="root"></div>
        <noscript>Turn on JavaScript to follow this game.</noscript>
        <script type="module" src="/src/main.tsx"></script>
    </body>
</html>
