export const broadcast = {
    "title": "Share live",
    "goLive": "Go Live",
    "goLiveAgain": "Go live again",
    "stop": "Stop broadcast",
    "intro": {
        "title": "Let family follow along",
        "body": "They scan a code and see every play on their own phones, with no app and no account."
    },
    "privacy": "Anyone with the link can watch. Photos, ratings and notes stay on this phone. The page is deleted {{days}} days after the last play.",
    "signIn": {
        "button": "Sign in with Google",
        "why": "Signing in makes sure that only you can change this game’s page.",
        "again": "Sign in to keep sharing. Your plays are safe on this phone and will be sent in order.",
        "backToApp": "Return to Rosinbook"
    },
    "names": {
        "label": "Players’ names",
        "short": "Shortened",
        "full": "Full",
        "numbers": "Numbers",
        "example": "Spectators see “{{example}}”."
    },
    "youtube": {
        "label": "YouTube link (optional)",
        "added": "Spectators see this video in the YouTube tab.",
        "notAVideo": "That isn’t a link to a YouTube video or stream.",
        "channel": "That is a channel’s link. Open the stream in YouTube, tap Share and paste that link."
    },
    "link": {
        "qrCode": "QR code of the game’s link",
        "scan": "Scan to follow the game",
        "copy": "Copy link",
        "copied": "Link copied",
        "notCopied": "The link couldn’t be copied. Select it under the code and copy it.",
        "share": "Share link"
    },
    "pill": {
        "live": "LIVE · {{viewers}}",
        "waiting": "{{plays}} waiting",
        "connecting": "Connecting",
        "signIn": "Sign in",
        "blocked": "Not sent",
        "stopped": "Stopped",
        "ended": "Shared"
    },
    "status": {
        "live_one": "Live, {{count}} watching",
        "live_other": "Live, {{count}} watching",
        "waiting_one": "{{count}} play waiting to be sent",
        "waiting_other": "{{count}} plays waiting to be sent",
        "connecting": "Connecting to live sharing",
        "signIn": "Sign in to keep sharing",
        "blocked": "Plays are not being sent",
        "stopped": "Broadcast stopped",
        "ended": "The final score is shared"
    },
    "notes": {
        "offline": "Keep scoring. Every play is sent, in order, when the connection returns.",
        "stopped": "Spectators see the game as it was when you stopped. The link stays the same when you go live again."
    },
    "problems": {
        "unreachable": "Live sharing couldn’t be reached. Check your connection and try again.",
        "notSetUp": "This copy of Rosinbook was built without a live-sharing server.",
        "signedOut": "Your sign-in wasn’t accepted. Sign in again.",
        "notOwner": "This game was shared from another Google account. Sign in with that one, or start a new link.",
        "overLimit": "The server’s limit has been reached, on a game’s length or on games shared. Scoring carries on as usual.",
        "invalid": "The server didn’t accept this game. Update Rosinbook and try again."
    },
    "newLink": "Start a new link",
    "delete": {
        "action": "Delete broadcast",
        "title": "Delete this broadcast?",
        "body": "The link stops working for everyone. The game stays on this phone.",
        "pending": "The old page will be deleted as soon as this phone is online and signed in."
    },
    "account": {
        "title": "Live sharing",
        "signedIn": "Signed in with Google",
        "onlyToShare": "Needed only to share a game live",
        "signOut": "Sign out",
        "delete": "Delete account",
        "deleteTitle": "Delete your live-sharing account?",
        "deleteBody": "Every link that you have shared stops working. Your teams and games stay on this phone.",
        "deleted": "Account deleted"
    },
    "preview": {
        "title": "{{team}} vs {{opponent}}",
        "description": "Follow the score, the plays and the box score. No app needed."
    }
};
