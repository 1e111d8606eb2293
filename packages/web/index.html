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
        <noscript>Turn on JavaScript to follow this game.</noscript>
        <div id="root">
            <!-- Shown until the script and a language have loaded, so it has no text. -->
            <main style="display: grid; place-content: center; justify-items: center; gap: 24px; min-height: 85vh">
                <img src="/favicon.png" alt="" width="88" height="88" style="border-radius: 20px" />
                <progress aria-label="Rosinbook" style="accent-color: #f7b032"></progress>
            </main>
        </div>
        <script type="module" src="/src/main.tsx"></script>
    </body>
</html>
